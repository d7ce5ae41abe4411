import type { Industry } from '@shopbell/shared/api/shops';
import type { TextLanguage } from '@shopbell/shared/languages';
import type { Translations } from './known-texts';

const columns: TextLanguage[] = ['ja', 'en', 'es', 'fr', 'ko', 'zh-Hans', 'zh-Hant', 'de'];

const entries = (...rows: string[]): Translations[] =>
  rows.map(row => Object.fromEntries(columns.map((lang, index) => [lang, row.split('|')[index]])));

/** The keywords that the fake model can suggest and spell. */
export const keywordGlossary: Record<Industry, Translations[]> = {
  restaurant: entries(
    '自家製餃子|homemade gyoza|gyozas caseras|gyozas maison|수제 교자|手工饺子|手工餃子|hausgemachte Gyoza',
    '醤油ラーメン|shoyu ramen|ramen de shoyu|ramen shoyu|쇼유 라멘|酱油拉面|醬油拉麵|Shoyu-Ramen',
    '季節限定メニュー|seasonal menu|menú de temporada|menu de saison|계절 한정 메뉴|季节限定菜单|季節限定菜單|Saisonkarte',
    '濃厚スープ|rich broth|caldo intenso|bouillon onctueux|진한 국물|浓郁汤头|濃郁湯頭|kräftige Brühe',
    '日替わりランチ|daily lunch special|menú del día|formule du midi|오늘의 런치|每日特色午餐|每日特色午餐|Mittagstisch',
    '手作りデザート|homemade desserts|postres caseros|desserts maison|수제 디저트|手工甜点|手工甜點|hausgemachte Desserts',
    '地元野菜|local vegetables|verduras de la zona|légumes locaux|현지 채소|本地蔬菜|在地蔬菜|regionales Gemüse',
  ),
  izakaya: entries(
    '炭火焼き鳥|charcoal-grilled yakitori|yakitori a la brasa|yakitori au charbon',
    '季節の地酒|seasonal local sake|sake local de temporada|saké local de saison',
    '刺身盛り合わせ|sashimi platter|surtido de sashimi|assortiment de sashimis',
    '個室宴会|private party room|salón privado|salon privé',
  ),
  cafe: entries(
    '自家焙煎コーヒー|house-roasted coffee|café de tueste propio|café torréfié maison',
    '手作りケーキ|homemade cakes|tartas caseras|gâteaux maison',
    'モーニングセット|breakfast set|menú de desayuno|formule petit-déjeuner',
    '抹茶スイーツ|matcha sweets|dulces de matcha|douceurs au matcha',
  ),
  hair: entries(
    'オーガニックカラー|organic hair colour|coloración orgánica|coloration végétale',
    '縮毛矯正トリートメント|straightening treatment|tratamiento de alisado|soin lissant',
    '頭皮ケア|scalp care|cuidado capilar|soin du cuir chevelu',
  ),
  nails: entries(
    '定額ジェルネイル|gel manicure|manicura de gel|manucure en gel',
    '季節のデザイン|seasonal nail art|diseños de temporada|nail art de saison',
    'ハンドケア|hand care|cuidado de manos|soin des mains',
  ),
  massage: entries(
    '肩こりケア|shoulder massage|masaje de hombros|massage des épaules',
    'アロマトリートメント|aromatherapy massage|masaje con aromaterapia|massage aux huiles essentielles',
    '全身コース|full-body massage|masaje de cuerpo entero|massage complet',
  ),
  clinic: entries(
    '土曜診療|Saturday appointments|consulta los sábados|consultations le samedi',
    '定期健診|regular check-ups|revisiones periódicas|bilans réguliers',
    '丁寧な説明|clear explanations|explicaciones claras|explications claires',
  ),
  retail: entries(
    'ギフト包装|gift wrapping|envoltorio para regalo|emballage cadeau',
    '地元の工芸品|local crafts|artesanía local|artisanat local',
    '季節の新作|seasonal collection|colección de temporada|collection de saison',
  ),
  lodging: entries(
    '手作りの朝食|homemade breakfast|desayuno casero|petit-déjeuner maison',
    '貸切風呂|private bath|baño privado|bain privatif',
    '庭園の眺め|garden view|vistas al jardín|vue sur le jardin',
  ),
  fitness: entries(
    'パーソナルトレーニング|personal training|entrenamiento personal|coaching individuel',
    '初心者クラス|beginner classes|clases para principiantes|cours pour débutants',
    '早朝ヨガ|morning yoga|yoga matinal|yoga du matin',
  ),
  other: entries(
    'オンライン予約|online booking|reserva en línea|réservation en ligne',
    '英語対応|English-speaking staff|atención en inglés|accueil en anglais',
    '週末営業|weekend opening|horario de fin de semana|ouverture le week-end',
  ),
};
