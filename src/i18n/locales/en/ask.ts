export const ask = {
  'ask.noMatch': "I couldn't find that in your notes",
  'ask.quote': 'This is the closest passage in your notes: “{passage}”',
  'ask.quoteMissing': 'The passage shown here is no longer in your notes.',
  'error.questionEmpty': 'Enter a question.',
  'error.questionTooLong': 'A question can have at most {limit} characters.',
  'error.searchTooLong': 'A search can have at most {limit} characters.',
  'error.answerInProgress': 'Wait for the current answer, or stop it.',
  'error.conversationMissing': 'This conversation no longer exists.',
};
