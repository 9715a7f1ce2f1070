import { z } from 'zod';
import { MAX_DELAY_HOURS, MAX_QUIET_DAYS } from '../constants/sequences';
import { findUnknownPlaceholder, MAX_BODY_LENGTHS, normalizeQuotes } from './messageTemplates';
import {
  createIntegerSchema,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  createTextSchema,
  createRequiredTextSchema,
} from './validation';

const DEFAULT_QUIET_DAYS = 14;

function buildTemplateSchema(message, maxLength) {
  return createRequiredTextSchema(message, maxLength).refine(
    (text) => !findUnknownPlaceholder(text),
    {
      error: ({ input }) =>
        `${findUnknownPlaceholder(input)} can’t be filled in. Use {firstName} or {repName}.`,
    },
  );
}

// useFieldArray overwrites `id` with its own key, so the form holds the step's id as `stepId`.
const stepFields = { stepId: z.string(), delayHours: z.number() };

const stepSchema = z
  .discriminatedUnion('channel', [
    z.object({
      ...stepFields,
      channel: z.literal('sms'),
      body: buildTemplateSchema('Write the text.', MAX_BODY_LENGTHS.sms).transform(normalizeQuotes),
    }),
    z.object({
      ...stepFields,
      channel: z.literal('email'),
      subject: buildTemplateSchema('Add a subject.', MAX_SHORT_TEXT_LENGTH),
      body: buildTemplateSchema('Write the email.', MAX_BODY_LENGTHS.email),
    }),
  ])
  .transform(({ stepId, ...step }) => ({ id: stepId, ...step }));

const sequenceFields = {
  name: createRequiredTextSchema('Name this sequence.', MAX_NAME_LENGTH),
  active: z.boolean(),
  steps: z.array(stepSchema),
  postalAddress: createTextSchema(MAX_SHORT_TEXT_LENGTH),
};

export const sequenceFormSchema = z.discriminatedUnion('kind', [
  z.object({ ...sequenceFields, kind: z.literal('follow_up') }),
  z.object({
    ...sequenceFields,
    kind: z.literal('re_engagement'),
    quietDays: createIntegerSchema(1, MAX_QUIET_DAYS, `Choose 1 to ${MAX_QUIET_DAYS} days.`),
  }),
]);

export const delayFormSchema = z.object({
  delayHours: createIntegerSchema(
    0,
    MAX_DELAY_HOURS,
    'Choose a wait of 30 days (720 hours) or less.',
  ),
});

export function createStepValues({ id, channel, delayHours, subject, body }) {
  return { stepId: id, channel, delayHours, subject: subject ?? '', body: body ?? '' };
}

/** @param source A saved sequence, a starter sequence, or `{}` for a blank form. */
export function createSequenceValues(source, createId) {
  const steps = source.steps ?? [{ channel: 'sms', delayHours: 0 }];
  return {
    name: source.name ?? '',
    active: source.active ?? true,
    kind: source.kind ?? 'follow_up',
    quietDays: String(source.quietDays ?? DEFAULT_QUIET_DAYS),
    postalAddress: '',
    steps: steps.map((step) => createStepValues({ id: createId(), ...step })),
  };
}
