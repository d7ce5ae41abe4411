import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'id',
  lines: {
    greeting: ['Halo {{name}},'],
    opening: [
      'Terima kasih atas ulasan Anda.',
      'Terima kasih banyak telah meluangkan waktu untuk menulis.',
      'Kami menghargai kesediaan Anda berbagi kesan.',
      'Komentar Anda sudah kami baca dengan saksama dan penuh rasa syukur.',
    ],
    rating: ['Terima kasih atas penilaian Anda.'],
    glad: [
      'Kami senang sekali Anda menikmati waktu di sini.',
      'Kata-kata Anda menjadi penyemangat bagi seluruh tim.',
      'Tidak ada yang lebih membahagiakan daripada pesan seperti ini.',
    ],
    praised: ['Senang rasanya Anda memuji {topic}.'],
    keyword: [
      'Soal {keyword}, kami mengerjakannya sepenuh hati.',
      'Saran kami untuk kunjungan berikutnya: {keyword}.',
    ],
    closing: [
      'Kami menantikan kedatangan Anda kembali.',
      'Silakan mampir kapan saja saat berada di dekat sini.',
      'Pintu kami selalu terbuka untuk Anda.',
      'Kami akan berusaha agar kunjungan selanjutnya sama baiknya.',
    ],
    sorry: [
      'Kami sungguh menyesal mengenai {topic}.',
      'Mohon terima permintaan maaf kami terkait {topic}.',
    ],
    promise: [
      'Masukan Anda kami tanggapi dengan serius.',
      'Hal ini akan kami bahas bersama seluruh tim.',
      'Ini bukan standar yang kami inginkan.',
    ],
    hope: [
      'Semoga kami mendapat kesempatan untuk berbuat lebih baik.',
      'Jika ingin bercerita lebih lanjut, silakan hubungi kami.',
    ],
    late: ['Maaf kami terlambat membalas.'],
    warm: ['Kabar dari Anda sangat berarti bagi kami semua.'],
    formal: ['Kami menyampaikan terima kasih yang tulus dan senantiasa siap melayani.'],
    terrace: ['Teras kami dibuka pada bulan Mei.'],
  },
  topics: {
    quality: 'kualitas',
    service: 'pelayanan',
    waiting: 'waktu tunggu',
    price: 'harga',
    cleanliness: 'kebersihan',
    atmosphere: 'suasana',
    location: 'lokasi',
    facilities: 'fasilitas',
    booking: 'proses pemesanan',
    visit: 'pengalaman Anda',
  },
};
