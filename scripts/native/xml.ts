import {readFileSync} from 'node:fs';
import {DOMParser, type Element, onWarningStopParsing} from '@xmldom/xmldom';

/** Returns every element of an XML file in document order. Throws if the file is not well-formed. */
export function readXmlElements(filePath: string): Element[] {
  try {
    return [
      ...new DOMParser({onError: onWarningStopParsing})
        .parseFromString(readFileSync(filePath, 'utf8'), 'text/xml')
        .getElementsByTagName('*'),
    ];
  } catch (cause) {
    throw new Error(`Cannot parse filePath=${filePath} as XML`, {cause});
  }
}

export function listAttributeValues(
  elements: readonly Element[],
  tagName: string,
  attributeName: string,
): string[] {
  return elements
    .filter(element => element.tagName === tagName)
    .flatMap(element => element.getAttribute(attributeName) ?? []);
}
