export const viewer = {
  page: 'Book, at %{first} of %{count}',
  spread: 'Book, at %{first} and %{last} of %{count}',
  next: 'Next page',
  previous: 'Previous page',
  menu: 'Show or hide the controls',
  loading: 'Loading page %{page}',
  stillDrawing: 'Still drawing this page: %{seconds} s',
  hint: { back: 'Back', on: 'Next', middle: 'Tap for controls', double: 'Double-tap a panel or column' },
  failed: "Can't show page %{page}",
};
