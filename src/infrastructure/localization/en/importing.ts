export const importing = {
  unnamed: 'Untitled',
  recovered: 'Recovered book',
};
