import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What sticks out of the window, and each control that scrolling cannot bring under a finger. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const CONTROLS =
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem], [role=link]';
    const scope = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1) ?? document.body;
    const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
    const isShown = (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert]');
    const ancestors = (element) =>
      element.parentElement ? [element.parentElement, ...ancestors(element.parentElement)] : [];
    const scrollers = (element, overflow) =>
      ancestors(element).filter((parent) => /auto|scroll/.test(getComputedStyle(parent)[overflow]));
    const centre = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    const sticksOut = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && scrollers(element, 'overflowX').length === 0;
    };
    const isHit = (control) => {
      const { x, y } = centre(control);
      // A toast goes away by itself.
      const passing = (element) =>
        element.closest('[data-testid=toast]') && !control.closest('[data-testid=toast]');
      const top = document.elementsFromPoint(x, y).find((element) => !passing(element));
      return control.contains(top) || (control.ariaDisabled === 'true' && top?.contains(control));
    };

    function isReachable(control) {
      if (isHit(control)) return true;
      const moved = [...scrollers(control, 'overflowX'), ...scrollers(control, 'overflowY')];
      const offsets = moved.map(({ scrollLeft, scrollTop }) => [scrollLeft, scrollTop]);
      for (const scroller of moved) {
        scroller.scrollLeft += centre(control).x - centre(scroller).x;
        scroller.scrollTop += centre(control).y - centre(scroller).y;
      }
      const reached = isHit(control);
      moved.forEach((scroller, index) => ([scroller.scrollLeft, scroller.scrollTop] = offsets[index]));
      return reached;
    }

    const controls = [...scope.querySelectorAll(CONTROLS)].filter(isShown);
    const texts = [...scope.querySelectorAll('[dir=auto]')].filter(isShown);
    const { scrollWidth, scrollHeight } = document.documentElement;
    return [
      ...(scrollWidth > innerWidth || scrollHeight > innerHeight ? ['The whole page scrolls'] : []),
      ...(controls.length === 0 ? ['There is no control'] : []),
      ...[...controls, ...texts].filter(sticksOut).map((element) => `${nameOf(element)} sticks out`),
      ...controls
        .filter((control) => !isReachable(control))
        .map((control) => `${nameOf(control)} is out of reach`),
    ];
  });
}

/** axe-core's findings against WCAG 2.2, levels A and AA. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations'],
      preload: false,
      elementRef: true,
    });
    // axe wants every word of a row in its name. WCAG 2.5.3 asks for the label, which is the first line.
    const isNamedByFirstLine = ({ element }) => {
      const texts = [...element.querySelectorAll('[dir=auto]')].map(({ textContent }) => textContent);
      const lines = texts.filter((text) => /[\p{L}\p{N}]/u.test(text));
      return lines.length > 1 && element.ariaLabel.includes(lines[0]);
    };
    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => id !== 'label-content-name-mismatch' || !isNamedByFirstLine(node))
        .map(({ html, failureSummary }) => {
          const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
          return `${id}: ${element} ${failureSummary.split('\n')[1]}`;
        }),
    );
  });
}
