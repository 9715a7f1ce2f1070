import { describeWorkingHours } from './workingHours';

describe('describeWorkingHours', () => {
  it.each([
    [[1, 2, 3, 4, 5, 6], 'books you Mon–Sat, 9 AM–5:30 PM'],
    [[1, 2, 3, 4, 5, 6, 7], 'books you every day, 9 AM–5:30 PM'],
    [[7, 6], 'books you Sat, Sun, 9 AM–5:30 PM'],
    [[1, 3, 5], 'books you Mon, Wed, Fri, 9 AM–5:30 PM'],
    [[], 'won’t book you on any day'],
  ])('describes the work days %j', (workDays, expectedText) => {
    const description = describeWorkingHours({ workDays, workStart: '09:00', workEnd: '17:30' });

    expect(description).toBe(`The call agent ${expectedText}`);
  });
});
