/** Markup in which all text is already escaped. */
export interface Html {
  readonly source: string;
}

/** `null` and `false` render as nothing. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

/** Right-to-left scripts, and the control characters that change the direction. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\u200f\u202a-\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Gives each line of `text` the direction that it had in its text field, whatever surrounds it.
 * `safeHtml` does this for each value, so call it only for user text that goes into a longer string.
 */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? text.replace(/.+/g, line => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE)
    : text;
}

function escapeText(text: string): string {
  return isolateText(text).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function toSource(content: HtmlContent): string {
  if (content === null || content === false) {
    return '';
  }
  if (typeof content !== 'object') {
    return escapeText(String(content));
  }
  return 'source' in content ? content.source : content.map(toSource).join('');
}

/** The template tag for all PDF markup. It escapes every interpolated value that is not `Html`. */
export function safeHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { source: String.raw({ raw: literals }, ...values.map(toSource)) };
}

/** Joins the parts that are present with `separator`. Each part keeps its own text direction. */
export function joinContent(parts: readonly HtmlContent[], separator = ' · '): HtmlContent[] {
  return parts.filter(Boolean).map((part, index) => [index > 0 && separator, part]);
}
