export function useImportPicker(): () => void {
  return () => {};
}
