// Applies the stored theme before the first paint. The content security policy forbids inline scripts.
try {
  const theme = JSON.parse(JSON.parse(localStorage.getItem('einsatzblick:settings')).theme);
  if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
} catch {
  // Without a readable setting, the system's color scheme applies.
}

document.querySelector('meta[name="theme-color"]').content = getComputedStyle(
  document.documentElement,
).backgroundColor;
