import type {Locator} from '@playwright/test';

/** The names of the usable controls that lie under `toast`. */
export function listCoveredControls(toast: Locator): Promise<string[]> {
  return toast.evaluate(element => {
    const {left, right, top, bottom} = element.getBoundingClientRect();
    const names = new Set<string>();
    for (let x = left + 2; x < right; x += 16) {
      for (let y = top + 2; y < bottom; y += 8) {
        document
          .elementsFromPoint(x, y)
          .filter(other =>
            other.matches('button, input, textarea, [tabindex="0"][role]'),
          )
          .filter(
            other =>
              !element.contains(other) &&
              !other.closest('[aria-hidden="true"]'),
          )
          .forEach(other => names.add(other.ariaLabel ?? other.textContent));
      }
    }
    return [...names];
  });
}
