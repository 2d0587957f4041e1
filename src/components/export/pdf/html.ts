import {escape as escapeHtml} from 'es-toolkit';

/** Markup in which all text is already escaped. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent =
  Html | string | number | false | null | undefined | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  return typeof content === 'object'
    ? content.markup
    : escapeHtml(String(content));
}

/** A template tag that escapes each interpolated string. As in JSX, arrays are joined, and false and null are omitted. */
export function html(
  parts: TemplateStringsArray,
  ...contents: HtmlContent[]
): Html {
  return {
    markup: parts
      .map((part, index) => part + serializeContent(contents[index]))
      .join(''),
  };
}
