/** Drafts that prefill the Sequence Editor. Nothing is stored or sent until one is saved. */
export const STARTER_SEQUENCES = {
  afterKnock: {
    name: 'After the knock',
    description: 'Turn a good chat into a visit',
    kind: 'follow_up',
    steps: [
      {
        channel: 'sms',
        delayHours: 0,
        body: "Hi {firstName}, it's {repName}. Good to meet you. When suits you for a roof check?",
      },
      {
        channel: 'email',
        delayHours: 48,
        subject: 'What solar could save you',
        body: 'Hi {firstName},\n\nWith a recent power bill I can size a system for your roof and show you what it would save. Reply with a day that works and I will stop by.\n\n{repName}',
      },
      {
        channel: 'sms',
        delayHours: 72,
        body: 'Hi {firstName}, any questions about solar that I can answer? Happy to do it by text. {repName}',
      },
    ],
  },
  afterProposal: {
    name: 'After the proposal',
    description: 'Answer doubts while it’s fresh',
    kind: 'follow_up',
    steps: [
      {
        channel: 'sms',
        delayHours: 24,
        body: "Hi {firstName}, it's {repName}. Did you get a chance to look at your proposal? I can walk you through any part of it.",
      },
      {
        channel: 'email',
        delayHours: 96,
        subject: 'Questions about your solar proposal?',
        body: 'Hi {firstName},\n\nMost homeowners ask me about the warranty, the roof and what happens if they move. Reply with yours and I will answer them today.\n\n{repName}',
      },
    ],
  },
  quietLeads: {
    name: 'Check back in',
    description: 'For leads quiet for 30 days',
    kind: 're_engagement',
    quietDays: 30,
    steps: [
      {
        channel: 'sms',
        delayHours: 0,
        body: "Hi {firstName}, it's {repName}. Still thinking about solar? I can update your numbers with today's power rates.",
      },
      {
        channel: 'email',
        delayHours: 120,
        subject: 'Still thinking about solar?',
        body: 'Hi {firstName},\n\nIt has been a while since we talked. If the timing is better now, reply and I will bring fresh numbers for your home.\n\n{repName}',
      },
    ],
  },
};
