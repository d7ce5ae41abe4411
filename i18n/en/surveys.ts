export const surveys = {
  title: 'Surveys',
  create: 'Create survey',
  new: 'New survey',
  edit: 'Edit survey',
  answers_one: '{{count, number}} answer',
  answers_other: '{{count, number}} answers',
  empty: {
    title: 'No surveys yet',
    message:
      'Customers scan a sign, answer a few questions and are then invited to write a review.',
  },
  types: {
    stars: 'Stars',
    single: 'One choice',
    multi: 'Several choices',
    text: 'Free text',
  },
  ai: {
    title: 'Start with the AI',
    detail: 'It writes questions that suit your shop. You can change each one.',
    focus: 'What do you want to know? (optional)',
    example: 'e.g. waiting times',
    action: 'Write the questions',
  },
  form: {
    title: 'Title',
    titleHint: 'Customers see it at the top of the page.',
    questions: 'Questions',
    save: 'Save survey',
    answersKept:
      'Printed signs keep working, and no answer is lost. A reworded question keeps its answers, so add a new one to ask something else.',
  },
  question: {
    title: 'Question',
    add: 'Add a question',
    label: 'What you ask',
    type: 'Kind of answer',
    options: 'Options',
    optionsHint: 'One on each line.',
    moveUp: 'Move up: {{label}}',
    remove: 'Delete this question?',
  },
  sign: {
    title: 'QR code sign',
    detail:
      'Print it for your tables or counter. Everyone who answers is invited to write a Google review.',
    unlinked:
      'Until the shop is connected to Google, customers are thanked but get no review link.',
    save: 'Save or share the sign',
    open: 'See what customers see',
  },
  results: {
    title: 'Results',
    none: 'No answers yet. They appear here as customers send them.',
    export: 'Export CSV',
    exportLimit: 'The CSV holds the newest {{most, number}} answers.',
    retired: 'No longer asked',
    retiredOption: 'No longer an option',
    showNewest: 'Show the newest {{most}}',
  },
  ready: {
    csv: 'The CSV is ready',
    pdf: 'The sign is ready',
  },
  notSaved: 'The file could not be saved. Check the phone’s free space.',
  remove: {
    action: 'Delete survey',
    title: 'Delete this survey?',
    message: 'Its answers are deleted too, and its printed signs stop working.',
    done: 'Survey deleted',
  },
};
