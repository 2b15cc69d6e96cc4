// After the load, so that keeping the fonts does not compete with the first screen.
window.addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
