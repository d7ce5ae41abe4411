export const consultation = {
  intro: {
    title: 'Ask about your shop',
    message: 'The AI answers from your shop’s data. It changes nothing, and it can be wrong.',
  },
  starters: {
    month: 'How is this month going?',
    rating: 'How can I raise my rating?',
    next: 'What should I do next?',
  },
  question: 'Your question',
  send: 'Ask',
  stop: 'Stop',
  thinking: 'Reading your shop’s data…',
  unbacked: {
    title: 'Not found in your shop’s data: {{figures}}',
    message: 'Take this as the AI’s own guess or suggestion, not as fact.',
  },
  nextActions: 'Next steps',
  addTodo: 'Add to to-dos',
  added: 'Added to your to-dos',
  clear: {
    action: 'Delete conversation',
    title: 'Delete this conversation?',
    message:
      'Your questions about this shop and their answers are deleted for good. To-dos that you added stay.',
    done: 'Conversation deleted',
  },
};
