/** The three wire protocols, as far as one structured, unstreamed call needs them. */
import { imageDimensionsFromData } from 'image-dimensions';

export type Ending = 'complete' | 'refusal' | 'truncated';

export interface WireRequest {
  instructions: string;
  /** The text parts of the user's message, joined. */
  text: string;
  /** Its pictures, in base64. */
  images: string[];
  /** The top-level fields of the reply that was asked for. */
  fields: string[];
}

interface Schema {
  properties?: object;
}

interface Part {
  text?: string;
  image_url?: { url: string };
  source?: { data: string };
  inlineData?: { data: string };
}

export interface WireBody {
  messages?: { role: string; content: string | Part[] }[];
  response_format?: { json_schema?: { schema: Schema } };
  system?: Part[];
  tools?: { name: string; input_schema: Schema }[];
  output_config?: { format?: { schema: Schema } };
  contents?: { parts: Part[] }[];
  systemInstruction?: { parts: Part[] };
  generationConfig?: { responseSchema?: Schema; responseJsonSchema?: Schema };
  store?: boolean;
  model?: string;
}

const partsOf = (content: string | Part[] = []) =>
  typeof content === 'string' ? [{ text: content }] : content;
const textOf = (parts: Part[]) => parts.flatMap((part) => part.text ?? []).join('\n');

const schemaOf = (body: WireBody) =>
  body.response_format?.json_schema?.schema ??
  body.output_config?.format?.schema ??
  body.tools?.[0]?.input_schema ??
  body.generationConfig?.responseSchema ??
  body.generationConfig?.responseJsonSchema;

export function readWireRequest(body: WireBody): WireRequest {
  const system = body.messages?.find((message) => message.role !== 'user')?.content;
  const user = partsOf(body.contents?.[0]?.parts ?? body.messages?.at(-1)?.content);
  return {
    instructions: textOf(partsOf(body.systemInstruction?.parts ?? body.system ?? system)),
    text: textOf(user),
    images: user.flatMap(
      (part: Part) => part.image_url?.url.split(',')[1] ?? part.source?.data ?? part.inlineData?.data ?? [],
    ),
    fields: Object.keys(schemaOf(body)?.properties ?? {}),
  };
}

interface Usage {
  input: number;
  output: number;
}

const CHARACTERS_PER_TOKEN = 4;
const PIXELS_PER_TOKEN = 750;

/** An estimate by rule of thumb, with nothing for reasoning. */
function usageOf(body: WireBody, reply: string): Usage {
  const { instructions, text, images } = readWireRequest(body);
  const characters = instructions.length + text.length + JSON.stringify(schemaOf(body) ?? '').length;
  const sizes = images.map((image) => imageDimensionsFromData(new Uint8Array(Buffer.from(image, 'base64'))));
  const pixels = sizes.reduce((sum, size) => sum + (size ? size.width * size.height : 0), 0);
  return {
    input: Math.round(characters / CHARACTERS_PER_TOKEN + pixels / PIXELS_PER_TOKEN),
    output: Math.round(reply.length / CHARACTERS_PER_TOKEN),
  };
}

function chatReply(text: string, ending: Ending, { input, output }: Usage) {
  const message = ending === 'refusal' ? { content: null, refusal: text } : { content: text };
  return {
    id: 'chatcmpl-mock',
    usage: { prompt_tokens: input, completion_tokens: output },
    choices: [
      {
        index: 0,
        message: { role: 'assistant', ...message },
        finish_reason: ending === 'truncated' ? 'length' : 'stop',
      },
    ],
  };
}

function anthropicReply(text: string, ending: Ending, { input, output }: Usage, tool: string | undefined) {
  const usesTool = tool !== undefined && ending === 'complete' && text.startsWith('{');
  const stopReasons = {
    complete: usesTool ? 'tool_use' : 'end_turn',
    refusal: 'refusal',
    truncated: 'max_tokens',
  };
  return {
    id: 'msg_mock',
    type: 'message',
    role: 'assistant',
    content: [
      usesTool
        ? { type: 'tool_use', id: 'toolu_mock', name: tool, input: JSON.parse(text) }
        : { type: 'text', text },
    ],
    stop_reason: stopReasons[ending],
    usage: { input_tokens: input, output_tokens: output },
  };
}

function geminiReply(text: string, ending: Ending, { input, output }: Usage) {
  if (ending === 'refusal') return { promptFeedback: { blockReason: 'SAFETY' } };
  const finishReason = ending === 'truncated' ? 'MAX_TOKENS' : 'STOP';
  return {
    candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason }],
    usageMetadata: { promptTokenCount: input, candidatesTokenCount: output },
  };
}

export function wireReply(path: string, body: WireBody, text: string, ending: Ending): object {
  const usage = usageOf(body, text);
  if (path.endsWith('/messages')) return anthropicReply(text, ending, usage, body.tools?.[0]?.name);
  return path.includes(':generateContent')
    ? geminiReply(text, ending, usage)
    : chatReply(text, ending, usage);
}
