import { jsonSchema, type JSONSchema7, type Schema } from '@ai-sdk/core';
import { sanitizeText } from '@creator-planner/core/text/storableText';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** How the output of one task is requested, streamed and parsed. */
export interface OutputFormat<Output> {
  schema: Schema<Output>;
  cleanPartial: (partial: unknown) => object;
}

/** OpenAI's strict mode accepts only closed objects whose properties are all required. */
function requireAllProperties({ jsonSchema: node }: { jsonSchema: JsonSchema }): void {
  if (!node.properties) return;
  node.required = Object.keys(node.properties);
  node.additionalProperties = false;
}

/** Returns `value` with its text sanitized, or undefined if its type is not that of `node`. */
function cleanValue(value: unknown, node: JsonSchema['items']): unknown {
  if (typeof node !== 'object' || Array.isArray(node)) return undefined;

  switch (node.type) {
    case 'string':
      return typeof value === 'string' ? sanitizeText(value) : undefined;
    case 'number':
      return typeof value === 'number' ? value : undefined;
    case 'array':
      if (!Array.isArray(value)) return undefined;
      return value.map((item) => cleanValue(item, node.items)).filter((item) => item !== undefined);
    case 'object':
      return cleanObject(value, node);
    default:
      return undefined;
  }
}

function cleanObject(value: unknown, { properties = {} }: JsonSchema): object {
  const fields = new Map(Object.entries(value ?? {}));
  return Object.fromEntries(
    Object.entries(properties).map(([key, node]) => [key, cleanValue(fields.get(key), node)]),
  );
}

/** The model is given the input shape of `schema`, and its reply is normalized by parsing. */
export function createOutputFormat<Output>(schema: z.ZodType<Output>): OutputFormat<Output> {
  const inputSchema = z.toJSONSchema(schema, {
    io: 'input',
    target: 'draft-7',
    override: requireAllProperties,
  });

  return {
    schema: jsonSchema(inputSchema as JSONSchema7, {
      validate(value) {
        const result = schema.safeParse(value);
        return result.success ? { success: true, value: result.data } : result;
      },
    }),
    // The app renders partials, and not every provider enforces the schema.
    cleanPartial: (partial) => cleanObject(partial, inputSchema),
  };
}
