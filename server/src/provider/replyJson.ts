const ESCAPE = /\\(?:u[\da-fA-F]{4}|[a-zA-Z]+|[^])/g;
const JSON_ESCAPE = /^\\(?:["\\/nt]|r$|u[\da-fA-F]{4}$)/;
/** LaTeX commands that JSON would read as a tab or a new line followed by letters. */
const DISGUISED_COMMAND =
  /^\\(?:times|theta|tanh?|tau|tfrac|therefore|triangle|tilde|neq|nabla|notin|nleq|ngeq)$/;
/** These could also be a line of prose or code, so they count only after a space or `$`, or before a brace. */
const DOUBTFUL_COMMAND = /^\\(?:ne|nu|not|to|text(?:bf|it|rm)?)$/;
const CONTROL_ESCAPES: Record<string, string> = { '\\u000c': '\\\\f', '\\u0008': '\\\\b', '\\u0000': '' };

/** Models often write `\frac` where JSON needs `\\frac`, which would arrive as a form feed and "rac". */
function keepLatexBackslashes(json: string): string {
  return json.replace(ESCAPE, (escape: string, at: number) => {
    const control = CONTROL_ESCAPES[escape.toLowerCase()];
    if (control !== undefined) return control;
    const inMaths = /[ $]/.test(json.charAt(at - 1)) || json.charAt(at + escape.length) === '{';
    const isLatex =
      !JSON_ESCAPE.test(escape) ||
      DISGUISED_COMMAND.test(escape) ||
      (inMaths && DOUBTFUL_COMMAND.test(escape));
    return isLatex ? `\\${escape}` : escape;
  });
}

/** The JSON object in a model's reply, which may stand in a code fence or after a preamble. */
export function parseReplyJson(reply: string): unknown {
  const thinkingEnd = reply.trimStart().startsWith('<think>') ? reply.indexOf('</think>') : 0;
  const json = reply.slice(reply.indexOf('{', thinkingEnd), reply.lastIndexOf('}') + 1);
  try {
    return JSON.parse(keepLatexBackslashes(json));
  } catch {
    return undefined;
  }
}
