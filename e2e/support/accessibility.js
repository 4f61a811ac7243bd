import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET = 44;
const GRAVE = ['serious', 'critical'];
const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
const TARGETS = ['button', 'input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)].join();

async function graveViolations(page, colorScheme, rules) {
  await page.emulateMedia({ colorScheme });
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => GRAVE.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html.slice(0, 300)}`));
}

function smallTargets(page) {
  return page.locator(TARGETS).evaluateAll(
    (targets, least) =>
      targets
        .filter((target) => target.checkVisibility({ visibilityProperty: true }))
        .filter((target) => !target.closest('[aria-hidden=true], [inert]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
        .map((target) => `${target.offsetWidth}×${target.offsetHeight}: ${target.ariaLabel ?? target.textContent}`),
    MIN_TARGET,
  );
}

/** Fails the test, without stopping it, on a serious axe finding in either theme or a target under 44 px. */
export async function expectAccessible(page, name) {
  // A sheet that is still fading in has no settled contrast.
  await page.waitForFunction(() =>
    globalThis.document
      .getAnimations()
      .every(({ effect, playState }) => playState !== 'running' || effect.getTiming().iterations === Infinity),
  );
  const findings = [
    ...(await graveViolations(page, 'dark', ['color-contrast'])),
    ...(await graveViolations(page, 'light')),
    ...(await smallTargets(page)),
  ];
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
