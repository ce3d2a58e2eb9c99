const ESCAPE = /\\(?:u[\da-fA-F]{4}|[a-zA-Z]+|[^])/g;
const JSON_ESCAPE = /^\\(?:["\\/nt]|r$|u[\da-fA-F]{4}$)/;
/** LaTeX commands that JSON would read as a tab or a new line followed by letters. */
const DISGUISED_COMMAND =
  /^\\(?:times|theta|tanh?|tau|tfrac|therefore|triangle|tilde|neq|nabla|notin|nleq|ngeq)$/;
/** So could these be, but as well a line of prose or code that starts with "e", "u", "ot", "o" or "ext". */
const DOUBTFUL_COMMAND = /^\\(?:ne|nu|not|to|text(?:bf|it|rm)?)$/;
const CONTROL_ESCAPES: Record<string, string> = { '\\u000c': '\\\\f', '\\u0008': '\\\\b' };

/** Models often write `\frac` where JSON needs `\\frac`, which would arrive as a form feed and "rac". */
function withLatexBackslashes(json: string, { guessing }: { guessing: boolean }): string {
  return json.replace(ESCAPE, (escape: string, at: number) => {
    if (escape === '\\u0000') return '';
    const control = CONTROL_ESCAPES[escape.toLowerCase()];
    if (control !== undefined) return control;
    const takesBraces = json.charAt(at + escape.length) === '{';
    // After `$$`, a new line is usual.
    const standsInMaths = / $|[^$]\$$/.test(json.slice(Math.max(0, at - 2), at));
    const isLatex =
      !JSON_ESCAPE.test(escape) ||
      DISGUISED_COMMAND.test(escape) ||
      (DOUBTFUL_COMMAND.test(escape) && (takesBraces || (guessing && standsInMaths)));
    return isLatex ? `\\${escape}` : escape;
  });
}

/** JSON that parses into sound text is left alone. Only a reply that has plainly lost a backslash is guessed at. */
function repaired(json: string): string {
  const surely = withLatexBackslashes(json, { guessing: false });
  return surely === json.replaceAll('\\u0000', '') ? surely : withLatexBackslashes(json, { guessing: true });
}

/** The JSON object in a model's reply, which may stand in a code fence or after a preamble. */
export function parseReplyJson(reply: string): unknown {
  const thinkingEnd = reply.trimStart().startsWith('<think>') ? reply.indexOf('</think>') : 0;
  const json = reply.slice(reply.indexOf('{', thinkingEnd), reply.lastIndexOf('}') + 1);
  try {
    return JSON.parse(repaired(json));
  } catch {
    return undefined;
  }
}
