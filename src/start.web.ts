// A browser needs no polyfills, and the desktop's background process does the background work.
export {};
