import { buildCallAgentConfig } from '../../test/callFactories';
import { buildCallAgentValues, callAgentSchema } from './callAgentForm';

function parseQuestion(question) {
  const values = buildCallAgentValues(buildCallAgentConfig());
  return callAgentSchema.safeParse({ ...values, questions: [{ text: 'How much?', ...question }] });
}

it.each(['', 'q2 <= 15.5', 'q1 = yes and q2 >= 100 and q3 = no'])(
  'round-trips the rule "%s"',
  (qualifyRule) => {
    const values = buildCallAgentValues(buildCallAgentConfig({ qualifyRule }));

    expect(callAgentSchema.parse(values).qualifyRule).toBe(qualifyRule);
  },
);

it('reads a rule in any case, spacing and order', () => {
  const { questions } = buildCallAgentValues(
    buildCallAgentConfig({ qualifyRule: 'Q3=NO AND q1>=5' }),
  );

  expect(questions.map(({ requirement }) => requirement)).toEqual(['>=', 'any', 'no']);
});

it('writes a typed amount as a plain number', () => {
  expect(parseQuestion({ requirement: '>=', threshold: '$1,200' }).data.qualifyRule).toBe(
    'q1 >= 1200',
  );
});

it.each(['', 'a lot', '-5', '9999999999'])('rejects the threshold "%s"', (threshold) => {
  const { error } = parseQuestion({ requirement: '<=', threshold });

  expect(error.issues[0].path).toEqual(['questions', 0, 'threshold']);
});

it('ignores the threshold of a yes-or-no question', () => {
  expect(parseQuestion({ requirement: 'yes', threshold: 'a lot' }).data.qualifyRule).toBe(
    'q1 = yes',
  );
});
