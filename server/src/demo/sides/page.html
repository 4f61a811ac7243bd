<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorstep demo: all three sides</title>
    <link rel="icon" href="/app/favicon.ico" />
    <script src="/demo/sides.js" defer></script>
    <style>
      body {
        display: flex;
        flex-direction: column;
        height: 100vh;
        margin: 0;
        background: #0b1120;
        color: #f9fafb;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      header {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 4px 24px;
        padding: 8px 20px;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      header p {
        flex: 1 1 320px;
        margin: 0;
        color: #a3adbd;
      }
      label,
      a {
        display: flex;
        align-items: center;
        gap: 8px;
        min-height: 44px;
        color: #2dd4bf;
        font-weight: 700;
        cursor: pointer;
      }
      input {
        width: 22px;
        height: 22px;
        accent-color: #14b8a6;
      }
      main {
        display: grid;
        flex: 1;
        grid-template-columns: minmax(360px, 1fr) minmax(360px, 1fr) minmax(360px, 1.3fr);
        gap: 16px;
        min-height: 640px;
        padding: 0 20px 20px;
        overflow-x: auto;
      }
      section {
        display: flex;
        flex-direction: column;
        gap: 6px;
      }
      h2 {
        margin: 0 12px;
        color: #a3adbd;
        font-size: 12px;
        letter-spacing: 1px;
        text-transform: uppercase;
      }
      iframe {
        flex: 1;
        border: 2px solid #243044;
        border-radius: 24px;
      }
      @media (max-width: 1150px) {
        main {
          grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
          grid-auto-rows: 660px;
          flex: none;
          padding-inline: 8px;
        }
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Doorstep demo</h1>
      <p>Sample data. Book as the customer and watch the job run, or turn the simulation off to play all three.</p>
      <label><input type="checkbox" role="switch" /> Simulation</label>
      <a href="/app/">One app only</a>
    </header>
    <main>
      <section>
        <h2>Customer</h2>
        <iframe title="Customer" src="/app/?pane=customer"></iframe>
      </section>
      <section>
        <h2>Mechanic</h2>
        <iframe title="Mechanic" src="/app/?pane=mechanic"></iframe>
      </section>
      <section>
        <h2>Admin</h2>
        <iframe title="Admin" src="/app/?pane=admin"></iframe>
      </section>
    </main>
  </body>
</html>
