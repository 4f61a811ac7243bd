/**
 * A task is `{ name, every, run(ctx) }`. Every process runs every task, so `run` finds due work in the database,
 * then locks each row and checks it again: that makes each timed action happen once.
 * Returns a function that stops the tasks and waits for those under way.
 */
export function startTasks(tasks, newContext) {
  const running = new Map();

  async function runLogged(task) {
    const ctx = newContext();
    try {
      await task.run(ctx);
    } catch (error) {
      ctx.log.error({ err: error, task: task.name }, 'task failed');
    }
  }

  function runUnlessBusy(task) {
    if (!running.has(task))
      running.set(
        task,
        runLogged(task).then(() => running.delete(task)),
      );
  }

  const timers = tasks.map((task) => setInterval(runUnlessBusy, task.every, task));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
