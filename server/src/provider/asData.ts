/**
 * Wraps text that somebody else wrote for a prompt. It is JSON with `<` escaped where it could open a
 * tag, so nothing inside can close the wrapper or pass for our own words.
 */
export function asData(tag: string, value: unknown): string {
  return `<${tag}>\n${JSON.stringify(value).replace(/<(?=\s?\/|[a-z_]{3})/gi, '\\u003c')}\n</${tag}>`;
}
