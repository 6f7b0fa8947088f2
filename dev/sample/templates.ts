import type { AssessmentTemplate, Question } from '@/domain/records/people';

const choice = (id: string, text: string, ...options: string[]): Question => ({ id, text, kind: 'choice', options });
const number = (id: string, text: string): Question => ({ id, text, kind: 'number' });
const written = (id: string, text: string): Question => ({ id, text, kind: 'text' });

/** Invented for the sample. None is a validated instrument. */
export const TEMPLATES = {
  'first-contact': {
    title: 'First contact',
    questions: [
      choice('slept', 'Where did you sleep last night?', 'Outside', 'Tent', 'Vehicle', 'Shelter', 'With someone'),
      number('months', 'How many months since you had a place of your own?'),
      number('children', 'How many children are with you?'),
      choice('bed', 'Would you take a bed tonight?', 'Yes', 'No', 'Not sure'),
      written('help', 'What would help most this week?'),
    ],
  },
  'cold-weather': {
    title: 'Cold-weather check',
    questions: [
      choice('dry', 'Is your bedding dry?', 'Yes', 'No', 'I have none'),
      choice('numb', 'Are your hands or feet numb or sore?', 'Yes', 'No'),
      number('meals', 'How many hot meals did you have yesterday?'),
      written('plan', 'Where will you go if it freezes?'),
    ],
  },
  'housing-steps': {
    title: 'Steps to housing',
    questions: [
      choice('id', 'Do you have photo ID?', 'Yes', 'Applied for', 'No'),
      number('income', 'About how many dollars come in each month?'),
      choice('list', 'Are you on a housing waiting list?', 'Yes', 'No', 'Not sure'),
      number('household', 'How many other people would live with you?'),
      written('near', 'What do you need to live near?'),
      written('contact', 'How can we reach you with news?'),
    ],
  },
} satisfies Record<string, Pick<AssessmentTemplate, 'title' | 'questions'>>;
