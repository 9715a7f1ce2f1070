/** The results of a knock, in the order that Knock Capture shows them. `tone` names a theme colour. */
export const INTERESTS = [
  { value: 'not_home', label: 'Not home', icon: 'home-outline', tone: 'neutral' },
  { value: 'not_interested', label: 'Not interested', icon: 'close', tone: 'danger' },
  { value: 'maybe', label: 'Maybe', icon: 'help', tone: 'warning' },
  { value: 'interested', label: 'Interested', icon: 'checkmark', tone: 'success' },
];

export function getInterest(value) {
  return INTERESTS.find((interest) => interest.value === value);
}
