@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* A browser keeps a text as wide as its longest word, where a phone breaks the word. */
  :where([dir="auto"]) {
    min-width: 0;
  }
}
