import { countBytes } from '@shopbell/shared/text';
import { blankOut, firstMatch, sentencesOf, type Check } from './text-rules';

const SLOT_WORDS =
  'name|nombre|nom|prénom|nome|naam|nama|имя|お?名前|お客様名|氏名|店名|店舗名|担当者名?|姓名|名字|이름|고객명';

const placeholders = [
  /\[[^[\]\n]*\]|\{[^{}]*\}|\{\{|\}\}|<\p{L}[^<>\n]*>/u,
  new RegExp(`[(（【]((your|customer|shop|insert|tu|su|votre) )?(${SLOT_WORDS})[)）】]`, 'iu'),
  /［[^］\n]*］|[〇○◯●△×]{2,}|\b(XX+|OO+)(?=様|さん|님|先生|小姐)|\bXXX+\b|_{3,}/u,
  /\b[A-Z]+_NAME\b|[$%]NAME\b/i,
];

export const placeholder: Check = (text, { names }) =>
  firstMatch(blankOut(text, names), placeholders);

const markup = [
  /\*\*[^*\n]+\*\*|__[^_\n]+__|~~\p{L}[^~\n]*\p{L}~~(?=[\s.,])|```|`\p{L}[^`\n]+`/u,
  /(?<![\p{L}\p{N}(（])([*_])\p{L}[^*_\n]*[\p{L}.!]\1(?![\p{L}\p{N}])/u,
  /^ *(#{1,6} |[*•>] |[-*_]{3,} *$).*/m,
  // One line that starts with a dash is a sign-off, and two are a list.
  /^ *(-|\d\.) .*\n+ *(-|\d\.) /m,
  /\[[^[\]\n]+\]\([^)\n]+\)/,
  // A closing tag, a chat template's own token, or a line break left in its JSON spelling.
  /<\/\p{L}[^<>\n]*>|<\|[^<>\n]*\|>|\\n/u,
];

export const markdown: Check = (text, { names }) => firstMatch(blankOut(text, names), markup);

const REPLY_WORDS =
  'reply|response|draft|translation|respuesta|borrador|traducción|réponse|traduction|antwort|übersetzung|risposta|resposta|antwoord|reactie|răspuns|balasan|yanıt|cevap|ответ|phản hồi|返信|回答|翻訳|回复|回覆|답글|답변|คำตอบ';

const asides = [
  // A first line that announces the reply: "Here is a reply:", "Réponse :", "返信案：".
  new RegExp(`^[^\\n]{0,80}(${REPLY_WORDS})[^\\n]{0,80}[:：] *\\n`, 'iu'),
  new RegExp(`^[(（【]?(\\p{L}+ )?(${REPLY_WORDS})[文案例]* ?[:：】]`, 'imu'),
  /\bhere(['’]s| is) (a|an|the|your|my) [^.\n]{0,40}\b(reply|response|draft|version)\b/i,
  /(aquí tienes|aquí está|voici|hier ist|ecco|aqui está) (una?|une|la|eine?|uma) [^.\n]{0,30}(respuesta|borrador|réponse|antwort|risposta|resposta)/i,
  /(以下|下記)[^。\n]{0,20}(返信|回复|回覆)|返信(文|案|例)(です|を)|다음은[^.\n]{0,30}(답글|답변)/,
  /^(sure|certainly|of course|okay|claro|bien sûr|承知(いた)?しました|かしこまりました|好的)[ !.！。]*\n/i,
  /\bI (can['’]?t|cannot|am unable to|won['’]t) (help|assist|comply) with (that|this)\b/i,
  /\b(rewritten|revised|edited|corrected) (reply|response|text|version of the (original|text|review|reply))\b/i,
  // The prompt's own vocabulary.
  /\b(rejectedWords|tooSimilarTo|doNotUse|toRecommend|recentOpenings|ownersReplies|ownerRequest|JSON)\b/,
  /\bas an ai\b|\blanguage model\b|AIとして|como (una )?IA\b/i,
  /^\((note|nota|remarque|hinweis) ?:.*|\b(this|the) (reply|response) (is|uses|avoids|keeps)\b/im,
  /\b(would you like|if you(['’]d| would) like) me to (adjust|change|revise|rewrite|shorten|make it)\b/i,
];

/** The model talking to us, where it should be talking to the public. */
export const preamble: Check = (text, { names }) => firstMatch(blankOut(text, names), asides);

const danglingEnds = [
  /\S{0,20}[,、，;:：(（「]$/u,
  /\s(and|but|the|a|an|our|your|we|to|of|y|que|nuestr[oa]s?|et|notre|votre|und|dass)$/u,
  /[\p{sc=Han}\p{sc=Katakana}][をがはのにへ]$|(ござい|おり|いたし|し)ま$|てお?り$|[をの][おご]$/u,
];

const LONGEST_UNPUNCTUATED_FAREWELL = 8;

/** A model can stop in mid-sentence and still report that it finished. */
export const cutOff: Check = (text, { names }) => {
  const signOff = names.find(name => name && text.endsWith(`\n${name}`));
  // "Best wishes," may lead into the signature.
  const body = signOff ? text.slice(0, -signOff.length).replace(/,?\s*$/, '') : text.trimEnd();
  const lastLine = sentencesOf(body.slice(body.lastIndexOf('\n') + 1));
  const last = lastLine.at(-1) ?? '';
  const trailsOff =
    lastLine.length > 1 &&
    /\s\p{Ll}+$/u.test(last) &&
    last.split(' ').length > LONGEST_UNPUNCTUATED_FAREWELL;
  return trailsOff ? last : firstMatch(body, danglingEnds);
};

/** In bytes. A shorter sentence, such as a thank-you, may fairly open and close a reply. */
const LONGEST_REFRAIN = 45;

/** A weak model goes round in circles. */
export const loop: Check = text =>
  sentencesOf(text).find(
    (sentence, place, all) =>
      countBytes(sentence) > LONGEST_REFRAIN && all.indexOf(sentence) < place,
  );

export const tooLong: Check = (text, { maxBytes }) =>
  countBytes(text) > maxBytes ? `${countBytes(text)} bytes` : undefined;
