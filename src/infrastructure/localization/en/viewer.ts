export const viewer = {
  page: 'Book, at %{first} of %{count}',
  spread: 'Book, at %{first} and %{last} of %{count}',
  next: 'Next page',
  previous: 'Previous page',
  menu: 'Show or hide the controls',
  loading: 'Loading page %{page}',
  failed: "Can't show page %{page}",
};
