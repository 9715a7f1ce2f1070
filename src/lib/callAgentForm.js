import { z } from 'zod';
import { parseAmount } from './amount';
import { MAX_SHORT_TEXT_LENGTH, createRequiredTextSchema } from './validation';

/** @typedef {import('../api/schema').components['schemas']['CallAgentResponse']} CallAgentConfig */

export const MAX_QUESTION_COUNT = 10;
export const NEW_QUESTION = { text: '', requirement: 'any', threshold: '' };
export const REQUIREMENT_OPTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: '>=', label: 'At least' },
  { value: '<=', label: 'At most' },
];

const MAX_THRESHOLD = 100_000_000;
const CONDITION_PATTERN = /q(\d+)\s*(?:=\s*(yes|no)|([<>]=)\s*([\d.]+))/g;

export function isNumericRequirement(requirement) {
  return requirement === '>=' || requirement === '<=';
}

function hasValidThreshold({ requirement, threshold }) {
  const amount = parseAmount(threshold);
  return !isNumericRequirement(requirement) || (amount !== null && amount <= MAX_THRESHOLD);
}

function formatCondition({ requirement, threshold }, index) {
  if (isNumericRequirement(requirement)) {
    return `q${index + 1} ${requirement} ${Number(parseAmount(threshold).toFixed(2))}`;
  }
  return requirement === 'any' ? null : `q${index + 1} = ${requirement}`;
}

const questionSchema = z
  .object({
    text: createRequiredTextSchema('Write the question, or remove it.', MAX_SHORT_TEXT_LENGTH),
    requirement: z.string(),
    threshold: z.string(),
  })
  .refine(hasValidThreshold, { path: ['threshold'], error: 'Enter a number, like 100.' });

/** Outputs the body of PUT /call-agent. */
export const callAgentSchema = z
  .object({
    enabled: z.boolean(),
    lineNumber: z.string().nullable(),
    greeting: createRequiredTextSchema('Write a greeting.', MAX_SHORT_TEXT_LENGTH),
    questions: z.array(questionSchema),
  })
  .transform(({ questions, ...values }) => ({
    ...values,
    questions: questions.map(({ text }) => text),
    qualifyRule: questions.map(formatCondition).filter(Boolean).join(' and '),
  }));

/**
 * Attaches each condition of the rule to its question, so that they are reordered together.
 * @param {CallAgentConfig} config
 */
export function buildCallAgentValues({ enabled, lineNumber, greeting, questions, qualifyRule }) {
  const conditions = [...qualifyRule.toLowerCase().matchAll(CONDITION_PATTERN)];

  function buildQuestion(text, index) {
    const condition = conditions.find(([, number]) => Number(number) === index + 1) ?? [];
    const [, , answer, operator, threshold = ''] = condition;
    return { text, requirement: answer ?? operator ?? 'any', threshold };
  }

  return { enabled, lineNumber, greeting, questions: questions.map(buildQuestion) };
}
