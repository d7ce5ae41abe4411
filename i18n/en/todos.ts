export const todos = {
  tabs: {
    plan: 'Plan',
    results: 'Results',
  },
  build: 'Build to-dos with AI',
  added_one: '{{count}} to-do added',
  added_other: '{{count}} to-dos added',
  nothingNew: 'There is nothing new to add',
  empty: {
    title: 'Nothing on the list',
    message: 'The AI turns your shop’s diagnosis into to-dos, each with its effect and effort.',
  },
  noResults: {
    title: 'No results yet',
    message: 'Finished to-dos appear here, with their figure before and after.',
  },
  progress: {
    title: 'Progress',
    done: '{{done}} of {{total}} done',
  },
  state: 'Status',
  states: {
    open: 'Open',
    doing: 'Doing',
    done: 'Done',
  },
  moved: {
    open: 'Marked as open',
    doing: 'Marked as doing',
    done: 'Done. It is now under Results.',
  },
  effect: {
    '1': 'Low effect',
    '2': 'Medium effect',
    '3': 'High effect',
  },
  effort: {
    '1': 'Low effort',
    '2': 'Medium effort',
    '3': 'High effort',
  },
  deleteQuestion: 'Delete this to-do?',
  deleted: 'To-do deleted',
  next: {
    title: 'Next to-dos',
    all: 'See all',
    none: 'Find out what to do next',
  },
  targets: {
    reviews: 'Answer reviews',
    newPost: 'Write a post',
    menu: 'Edit the menu',
    analytics: 'See the analytics',
    simulation: 'Simulate sales',
    ranks: 'See the ranks',
    mentions: 'See the AI mentions',
    basicInfo: 'Edit the basic info',
    specialDays: 'Set special days',
    keywords: 'Edit keywords',
    surveys: 'Open surveys',
    autopilot: 'Set up autopilot',
  },
};
