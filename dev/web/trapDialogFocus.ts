const TABBABLE_SELECTOR =
  ':is(button, input, textarea, [tabindex="0"]):not(:disabled, [tabindex="-1"])';

/** A `keydown` listener that keeps the Tab key inside the topmost dialog, which Paper's Modal does not do in a browser. */
export function trapDialogFocus(event: KeyboardEvent): void {
  if (event.key !== 'Tab') {
    return;
  }
  const dialog = Array.from(document.querySelectorAll('[aria-modal]')).at(-1);
  if (dialog) {
    event.preventDefault();
    const controls = Array.from(
      dialog.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR),
    );
    if (event.shiftKey) {
      controls.reverse();
    }
    const focusedIndex = controls.findIndex(
      control => control === document.activeElement,
    );
    controls[(focusedIndex + 1) % controls.length]?.focus();
  }
}
