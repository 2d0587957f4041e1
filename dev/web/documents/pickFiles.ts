/** Opens the browser's file dialog. Returns no files when it is cancelled. */
export function pickFiles(
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}
