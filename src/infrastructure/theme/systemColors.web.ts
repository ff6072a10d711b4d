export function applySystemColors(scheme: 'light' | 'dark' | null, background: string): void {
  document.documentElement.style.colorScheme = scheme ?? 'light dark';
  document.body.style.backgroundColor = background;
}
