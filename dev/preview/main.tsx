import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { i18n } from '../../i18n';
import { required } from '../../utils/required';
import { Panel } from './Panel';
import './preview.css';

const rootAt = (id: string) =>
  createRoot(required(document.getElementById(id), 'the preview page'));

// The browser picks Japanese or Chinese glyphs by this.
i18n.on('languageChanged', language => (document.documentElement.lang = language));

rootAt('app').render(<App />);
if (matchMedia('(min-width: 800px)').matches) rootAt('panel').render(<Panel />);
