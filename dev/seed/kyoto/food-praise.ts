import type { Subject } from '../story';

export const foodPraise: Subject[] = [
  {
    topic: 'quality',
    remarks: [
      {
        ja: 'スープは濃厚なのに後味が軽く、最後の一滴まで飲み干しました。',
        en: 'The broth is rich without being heavy, and I finished every drop.',
        es: 'El caldo es intenso sin resultar pesado y no dejé ni gota.',
        ko: '국물이 진한데도 느끼하지 않아서 끝까지 다 마셨어요.',
        de: 'Die Brühe ist kräftig, aber nicht schwer, ich habe keinen Tropfen übrig gelassen.',
      },
      {
        ja: '鶏の旨みがしっかり出ていて、柚子の香りがいいアクセントです。',
        en: 'Deep chicken flavour, and the hint of yuzu really lifts it.',
        es: 'Mucho sabor a pollo, y el toque de yuzu le va de maravilla.',
        fr: 'Un vrai goût de poulet, relevé par une pointe de yuzu.',
        'zh-Hant': '雞湯味道很濃郁，柚子的香氣更是畫龍點睛。',
      },
      {
        ja: '京都で食べたラーメンの中で一番好きです。',
        en: 'Easily the best bowl of ramen I have had in Kyoto.',
        es: 'El mejor ramen que he probado en Kioto.',
        fr: 'Le meilleur ramen que j’ai mangé à Kyoto.',
        ko: '교토에서 먹은 라멘 중에 최고였습니다.',
        'zh-Hant': '這是我在京都吃過最好吃的拉麵。',
      },
      {
        ja: '冷えた体にしみる、やさしい味の一杯でした。',
        en: 'A gentle, comforting bowl that warmed me right through.',
        es: 'Un cuenco suave y reconfortante que me hizo entrar en calor.',
      },
    ],
    answer: {
      ja: '毎朝8時間かけて炊く鶏白湯ラーメンを気に入っていただけて、うれしく思います。',
      en: 'The broth for our chicken paitan ramen simmers for eight hours, so this means a lot.',
      es: 'El caldo de nuestro ramen paitan de pollo cuece ocho horas, así que nos hace mucha ilusión.',
      fr: 'Notre bouillon mijote huit heures, alors votre message nous touche beaucoup.',
      de: 'Unsere Brühe köchelt acht Stunden, darum freut uns Ihr Lob besonders.',
      ko: '여덟 시간 동안 끓인 국물이 입에 맞으셨다니 기쁩니다.',
      'zh-Hant': '湯頭每天熬煮八小時，很高興合您的口味。',
    },
  },
  {
    topic: 'quality',
    remarks: [
      {
        ja: '細麺は歯切れがよく、スープとよく絡みます。',
        en: 'The thin noodles have a great bite and hold the soup well.',
        es: 'Los fideos finos están en su punto y se impregnan bien del caldo.',
        'zh-Hant': '細麵很有嚼勁，也很吸湯汁。',
      },
      {
        ja: '店の奥で麺を打っているのが見えて、小麦の香りが違います。',
        en: 'You can watch them make the noodles at the back, and you can taste the difference.',
        es: 'Se ve cómo hacen los fideos al fondo del local, y se nota en el sabor.',
        fr: 'On les voit préparer les nouilles au fond de la salle, et ça se sent.',
        de: 'Man kann zusehen, wie die Nudeln gemacht werden, und das schmeckt man.',
      },
      {
        ja: '麺がおいしくて、つい替え玉まで頼んでしまいました。',
        en: 'The noodles were so good that I ordered a second helping.',
        es: 'Los fideos estaban tan buenos que pedí otra ración.',
        ko: '면이 너무 맛있어서 사리까지 추가했어요.',
      },
      {
        ja: 'つけ麺の太麺はもちもちで食べ応えがあります。',
        en: 'The thick tsukemen noodles are chewy and filling.',
        es: 'Los fideos gruesos del tsukemen tienen muy buena textura y llenan.',
      },
    ],
    answer: {
      ja: '自家製麺は当店のこだわりですので、大変励みになります。',
      en: 'We are proud of our house-made noodles and so glad you enjoyed them.',
      es: 'Estamos muy orgullosos de nuestros fideos artesanos y nos alegra que te gustaran.',
      fr: 'Nos nouilles faites maison sont notre fierté, ravis qu’elles vous aient plu.',
      de: 'Auf unsere Nudeln sind wir stolz; schön, dass sie Ihnen geschmeckt haben.',
      ko: '매일 아침 뽑는 자가제면을 맛있게 드셨다니 힘이 납니다.',
      'zh-Hant': '自製麵條是本店的堅持，您的肯定給了我們很大的鼓勵。',
    },
  },
  {
    topic: 'quality',
    remarks: [
      {
        ja: '餃子は皮がパリッとしていて、中は肉汁たっぷり。',
        en: 'The gyoza are crisp underneath and really juicy inside.',
        es: 'Las gyozas, crujientes por fuera y muy jugosas por dentro.',
        ko: '교자는 겉은 바삭하고 속은 육즙이 가득해요.',
        'zh-Hant': '煎餃外皮酥脆，內餡多汁。',
      },
      {
        ja: '餃子は絶対に頼んだほうがいいです。',
        en: 'Whatever you do, don’t skip the gyoza.',
        es: 'No te vayas sin probar las gyozas.',
        de: 'Die Gyoza sollte man unbedingt dazubestellen.',
      },
      {
        ja: '生姜のきいた餃子がビールによく合います。',
        en: 'The gingery dumplings go perfectly with a cold beer.',
        es: 'Las empanadillas con jengibre van genial con una cerveza fría.',
        fr: 'Les raviolis au gingembre sont parfaits avec une bière fraîche.',
      },
    ],
    answer: {
      ja: '一つずつ手で包んでいる自家製餃子をお楽しみいただけて何よりです。',
      en: 'We fold our homemade gyoza by hand each morning, so that is lovely to hear.',
      es: 'Cerramos a mano nuestras gyozas caseras cada mañana, así que da gusto leerte.',
      fr: 'Nous plions nos gyozas maison chaque matin, cela fait donc plaisir à lire.',
      de: 'Wir falten die Gyoza jeden Morgen von Hand, das liest man also gern.',
      ko: '하나하나 빚는 수제 교자를 좋아해 주셔서 기쁩니다.',
      'zh-Hant': '手工煎餃都是每天早上現包的，很開心您喜歡。',
    },
  },
  {
    topic: 'quality',
    remarks: [
      {
        ja: '炙りチャーシューが口の中でとろけます。',
        en: 'The seared pork melts in your mouth.',
        es: 'El cerdo braseado se deshace en la boca.',
        fr: 'Le porc grillé fond dans la bouche.',
        ko: '불향 나는 차슈가 입에서 살살 녹아요.',
      },
      {
        ja: '味玉の半熟具合が完璧でした。',
        en: 'The marinated egg was perfectly jammy.',
        es: 'El huevo marinado tenía la yema perfecta.',
        'zh-Hant': '溏心蛋的熟度剛剛好。',
      },
      {
        ja: '九条ねぎがたっぷりのっているのがうれしい。',
        en: 'Loved the big pile of local spring onion on top.',
        es: 'Me encantó la montaña de cebolleta de la zona.',
      },
      {
        ja: '野菜だけのラーメンもあり、ベジタリアンの友人も大満足でした。',
        en: 'They do a proper vegetable ramen too, which made my vegetarian friend very happy.',
        es: 'También tienen ramen de verduras, y mi amiga vegetariana salió feliz.',
        de: 'Es gibt auch Gemüse-Ramen, worüber sich meine vegetarische Freundin sehr gefreut hat.',
      },
    ],
    answer: {
      ja: '具材の一つひとつまで味わっていただき、厨房一同喜んでおります。',
      en: 'The kitchen fusses over every ingredient and will be delighted that you noticed.',
      es: 'En cocina miman cada ingrediente y les encantará saber que se nota.',
      fr: 'La cuisine soigne chaque ingrédient et sera ravie que vous l’ayez remarqué.',
      de: 'Unsere Küche achtet auf jede Zutat und freut sich, dass es auffällt.',
      ko: '재료 하나하나까지 알아봐 주셔서 주방 식구들이 기뻐하고 있습니다.',
      'zh-Hant': '連配料都細細品嚐，廚房的夥伴們都很開心。',
    },
  },
];
