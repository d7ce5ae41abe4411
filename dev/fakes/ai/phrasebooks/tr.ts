import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'tr',
  lines: {
    greeting: ['Merhaba {{name}},'],
    opening: [
      'Yorumunuz için teşekkür ederiz.',
      'Bize yazmaya vakit ayırdığınız için çok teşekkürler.',
      'Düşüncelerinizi paylaşmanız bizim için değerli.',
      'Yazdıklarınızı dikkatle ve minnetle okuduk.',
    ],
    rating: ['Puanınız için teşekkür ederiz.'],
    glad: [
      'Güzel vakit geçirmenize çok sevindik.',
      'Sözleriniz tüm ekibimize güç veriyor.',
      'Bizi böyle bir mesajdan daha mutlu eden bir şey yok.',
    ],
    praised: ['Özellikle {topic} konusundaki övgünüz bizi sevindirdi.'],
    keyword: [
      'Söz konusu {keyword} olunca işimize yüreğimizi koyuyoruz.',
      'Bir dahaki sefer için önerimiz: {keyword}.',
    ],
    closing: [
      'Sizi yeniden görmeyi dört gözle bekliyoruz.',
      'Yolunuz düşerse mutlaka uğrayın.',
      'Kapımız size her zaman açık.',
      'Sonraki ziyaretinizin de aynı güzellikte olması için çalışacağız.',
    ],
    sorry: [
      'Sizden {topic} konusunda içtenlikle özür dileriz.',
      'Lütfen {topic} ile ilgili özrümüzü kabul edin.',
    ],
    promise: [
      'Söylediklerinizi ciddiye alıyoruz.',
      'Konuyu tüm ekiple birlikte ele alacağız.',
      'Hedeflediğimiz düzey bu değil.',
    ],
    hope: [
      'Daha iyisini yapma fırsatı bulmayı umuyoruz.',
      'Daha fazlasını anlatmak isterseniz bize ulaşın.',
    ],
    late: ['Geç döndüğümüz için kusura bakmayın.'],
    warm: ['Sizden haber almak her birimiz için gerçekten çok anlamlı.'],
    formal: ['En içten teşekkürlerimizi sunar, saygılarımızı iletiriz.'],
    terrace: ['Terasımız mayısta açılıyor.'],
  },
  topics: {
    quality: 'kalite',
    service: 'hizmet',
    waiting: 'bekleme süresi',
    price: 'fiyatlar',
    cleanliness: 'temizlik',
    atmosphere: 'ortam',
    location: 'konum',
    facilities: 'olanaklar',
    booking: 'rezervasyon',
    visit: 'yaşadığınız deneyim',
  },
};
