export const INTEREST = {
  NOT_HOME: 'not_home',
  NOT_INTERESTED: 'not_interested',
  MAYBE: 'maybe',
  INTERESTED: 'interested',
};

/** The results of a knock, in the order that Knock Capture shows them. */
export const INTERESTS = [
  { value: INTEREST.NOT_HOME, label: 'Not home', icon: 'home-outline', tone: 'neutral' },
  { value: INTEREST.NOT_INTERESTED, label: 'Not interested', icon: 'close', tone: 'danger' },
  { value: INTEREST.MAYBE, label: 'Maybe', icon: 'help', tone: 'warning' },
  { value: INTEREST.INTERESTED, label: 'Interested', icon: 'checkmark', tone: 'success' },
];

export function getInterest(value) {
  return INTERESTS.find((interest) => interest.value === value);
}

export function isAnswered(knock) {
  return knock.interest !== INTEREST.NOT_HOME;
}
