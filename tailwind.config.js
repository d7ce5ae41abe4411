const { lightPalette } = require('./theme/palettes');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{navigation,screens,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(lightPalette).map(role => [role, `var(--${role})`])),
    },
    fontFamily: {
      display: ['Fraunces', 'sans-serif'],
      text: ['Plus Jakarta Sans', 'sans-serif'],
    },
    fontSize: {
      hero: ['36px', '44px'],
      figure: ['30px', '37px'],
      title: ['28px', '36px'],
      section: ['18px', '25px'],
      body: ['15px', '22px'],
      small: ['13px', '19px'],
      caption: ['12px', '17px'],
    },
    extend: {
      spacing: { gutter: '24px' },
      borderRadius: { card: '20px', field: '14px' },
    },
  },
};
