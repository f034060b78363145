export const recovery = {
  useCopy: 'Use automatic copy',
};

export const recoveryErrors = {
  DATABASE_DAMAGED: {
    title: 'The records on this phone are damaged',
    hint: 'Restart Davit to recover them.',
  },
};
