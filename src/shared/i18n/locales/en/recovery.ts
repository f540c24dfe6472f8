export const recovery = {
  recovery: {
    title: 'This screen stopped working',
    message:
      'Everything that you saved is safe, including the proofs waiting to upload.',
    restart: 'Reopen Tramo',
    support:
      'If it happens again, tell your administrator what you were doing. Version {{version}}.',
  },
};
