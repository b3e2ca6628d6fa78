import type { vocabulary as vi } from '../vi/vocabulary';

export const vocabulary: typeof vi = {
  title: 'Vocabulary',
  suggestion: "Give me today's words",
  openLesson: 'Open the lesson',
  offline: 'Carry on with the words you have. Két will save them once you are online.',
  answerFailed: "Két couldn't save one answer. Please choose again.",
  progress: '{{done}}/{{total}} done',
  streak_one: '{{count}} day',
  streak_other: '{{count}} days in a row',
  reveal: 'Tap to see the meaning',
  markKnown: 'I know it',
  markReview: 'Review',
  status: { new: 'New word', known: 'Known', review: 'Review' },
  partOfSpeech: {
    noun: 'noun',
    verb: 'verb',
    adjective: 'adjective',
    adverb: 'adverb',
    conjunction: 'conjunction',
    preposition: 'preposition',
  },
  level: {
    title: 'Choose a level',
    hint: "Today's remaining words change with the level. Words you have studied stay for review.",
    beginner: { name: 'Beginner', description: 'Home, food and getting around' },
    intermediate: { name: 'Intermediate', description: 'Work, money and feelings' },
    advanced: { name: 'Advanced', description: 'News, discussion and nuance' },
  },
  done: {
    title: "That's today's lesson done!",
    message: 'Két has new words tomorrow, and will bring back any that slipped your mind.',
  },
  finished: {
    title: "You've finished this level!",
    message: 'Két will keep bringing reviews. For new words, pick another level.',
  },
  history: {
    title: 'Review history',
    empty: 'Két writes each word here once you have studied it.',
    knownCount_one: '{{count}} word known',
    knownCount_other: '{{count}} words known',
    loadMore: 'Show more',
    nextReview: 'Next review: {{date}}',
  },
  summary: {
    remaining_one: '{{count}} new word waiting',
    remaining_other: '{{count}} new words waiting',
    due_one: '{{count}} word to review',
    due_other: '{{count}} words to review',
    done: 'Done for today',
  },
};
