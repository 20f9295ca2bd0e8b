/** Describes the controls under `root` that are too small to tap. Runs in the page. */
export function findSmallControls(root: Element): string[] {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'link', 'radio', 'switch', 'tab'];

  const selector = CONTROL_ROLES.map((role) => `[role="${role}"]`).join();
  // Offset sizes exclude the transform of a pressed control.
  return Array.from(root.querySelectorAll<HTMLElement>(selector))
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `control "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}, under ${MIN_TARGET_SIZE} pt`,
    );
}
