// Stands for the style sheet, which only Metro and Vite can compile.
