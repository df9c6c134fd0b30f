// The translations are model-written. Some guests' languages are left out, so that the checklist has work to show.

const houseRules = {
  en: 'Quiet from 22:00 to 08:00, please: our neighbours live here all year.\nNo smoking and no parties.\nTake the rubbish out when you leave.',
  es: 'Silencio de 22:00 a 08:00, por favor: nuestros vecinos viven aquí todo el año.\nNo se permite fumar ni hacer fiestas.\nSaca la basura al marcharte.',
  fr: 'Merci de respecter le calme de 22 h à 8 h : nos voisins vivent ici toute l’année.\nLogement non-fumeur, fêtes interdites.\nSortez les poubelles en partant.',
  pt: 'Silêncio das 22:00 às 08:00, por favor: os nossos vizinhos vivem aqui todo o ano.\nNão é permitido fumar nem fazer festas.\nLeve o lixo quando sair.',
  de: 'Bitte Ruhe von 22 bis 8 Uhr: Unsere Nachbarn wohnen das ganze Jahr hier.\nRauchen und Partys sind nicht erlaubt.\nBringen Sie bei der Abreise den Müll hinaus.',
};

export const LISTINGS = {
  'Harbour Loft': {
    houseRules,
    title: {
      en: 'Bright loft above the old harbour',
      es: 'Loft luminoso sobre el puerto viejo',
      fr: 'Loft lumineux sur le vieux port',
      pt: 'Loft luminoso sobre o porto antigo',
      de: 'Helles Loft über dem alten Hafen',
    },
    description: {
      en: 'Once a sailmaker’s workshop, with an arched window on the water and the tram at the door. Both bedrooms face a quiet courtyard.',
      es: 'Un antiguo taller de velas de barco, con un ventanal en arco frente al agua y el tranvía en la puerta. Los dos dormitorios dan a un patio tranquilo.',
      fr: 'Une ancienne voilerie, avec une fenêtre cintrée face à l’eau et le tramway au pied de l’immeuble. Les deux chambres donnent sur une cour calme.',
      pt: 'Uma antiga oficina de velas de barco, com uma janela em arco sobre a água e o elétrico à porta. Os dois quartos dão para um pátio sossegado.',
      de: 'Eine frühere Segelmacherei mit Bogenfenster zum Wasser und der Straßenbahn vor der Tür. Beide Schlafzimmer liegen zum ruhigen Innenhof.',
    },
    access: {
      en: 'The key box is to the left of the blue door. Take the lift to the third floor.',
      es: 'La caja de llaves está a la izquierda de la puerta azul. Sube en ascensor a la tercera planta.',
      fr: 'La boîte à clés est à gauche de la porte bleue. Prenez l’ascenseur jusqu’au troisième étage.',
      pt: 'O cofre das chaves fica à esquerda da porta azul. Suba de elevador até ao terceiro andar.',
      de: 'Der Schlüsselkasten hängt links neben der blauen Tür. Fahren Sie mit dem Aufzug in den dritten Stock.',
    },
  },
  'Alfama Nest': {
    houseRules,
    title: {
      en: 'A hideaway for two in Alfama',
      fr: 'Un nid pour deux dans l’Alfama',
      pt: 'Um refúgio para dois em Alfama',
    },
    description: {
      en: 'Tucked into a lane too narrow for cars. Wake to swallows, buy bread on the corner, and hear fado drift up the steps after dark.',
      fr: 'Niché dans une ruelle trop étroite pour les voitures. Les hirondelles au réveil, le pain au coin de la rue et, le soir, le fado qui monte des escaliers.',
      pt: 'Escondido num beco onde não passam carros. Acorde com as andorinhas, compre pão na esquina e ouça o fado a subir as escadinhas à noite.',
    },
    access: {
      en: 'Climb the steps beside the fountain. The keypad is under the tiled number.',
      fr: 'Montez les marches à côté de la fontaine. Le digicode est sous le numéro en faïence.',
      pt: 'Suba as escadas ao lado do chafariz. O teclado fica por baixo do número em azulejo.',
    },
  },
  'Tile House': {
    houseRules: {
      ...houseRules,
      nl: 'Graag stilte van 22.00 tot 8.00 uur: onze buren wonen hier het hele jaar.\nNiet roken en geen feestjes.\nZet bij vertrek het afval buiten.',
    },
    title: {
      en: 'A whole townhouse in blue and white',
      nl: 'Een heel herenhuis in blauw en wit',
      pt: 'Uma casa inteira em azul e branco',
    },
    description: {
      en: 'Three floors behind a front of hand-painted tiles. The kitchen table seats everyone, and there is a garage for a small car.',
      nl: 'Drie verdiepingen achter een gevel van handbeschilderde tegels. Aan de keukentafel is plaats voor iedereen en er is een garage voor een kleine auto.',
      pt: 'Três pisos por trás de uma fachada de azulejos pintados à mão. Cabem todos à mesa da cozinha e há garagem para um carro pequeno.',
    },
    access: {
      en: 'Ring nothing: the code opens both the street door and the flat.',
      nl: 'Aanbellen hoeft niet: de code opent zowel de straatdeur als de woning.',
      pt: 'Não precisa de tocar: o código abre a porta da rua e a de casa.',
    },
  },
  'Garden Studio': {
    houseRules: {
      ...houseRules,
      zh: '22:00 至次日 08:00 请保持安静，邻居们常年住在这里。\n禁止吸烟和举办派对。\n离开时请带走垃圾。',
    },
    title: {
      en: 'Studio under a lemon tree',
      pt: 'Estúdio à sombra de um limoeiro',
      zh: '柠檬树下的花园小屋',
    },
    description: {
      en: 'One calm room that opens onto a walled garden, with a proper desk and no steps anywhere. Help yourself to the lemons.',
      pt: 'Uma divisão tranquila que abre para um jardim murado, com uma boa secretária e sem degraus. Sirva-se dos limões.',
      zh: '安静的开间，推门便是带围墙的花园。配有宽敞的书桌，全屋没有台阶。树上的柠檬可以随意采摘。',
    },
    access: {
      en: 'Go through the green gate and follow the path past the lemon tree.',
      pt: 'Entre pelo portão verde e siga o caminho até passar o limoeiro.',
      zh: '从绿色大门进入，沿小路走过柠檬树即到。',
    },
  },
  'River View': {
    houseRules: {
      ...houseRules,
      ar: 'يُرجى التزام الهدوء من العاشرة مساءً حتى الثامنة صباحًا.\nيُمنع التدخين وإقامة الحفلات.\nيُرجى إخراج القمامة عند المغادرة.',
    },
    title: {
      en: 'The Tagus from every window',
      pt: 'O Tejo em todas as janelas',
      ar: 'إطلالة على النهر من كل نافذة',
    },
    description: {
      en: 'High above the ferries, with a long balcony for breakfast and sunsets behind the bridge. Each bedroom has its own bathroom.',
      pt: 'Bem acima dos cacilheiros, com uma varanda comprida para o pequeno-almoço e o pôr do sol atrás da ponte. Cada quarto tem casa de banho.',
      ar: 'شقة عالية تطل على العبّارات، لها شرفة طويلة للفطور ومشاهدة الغروب خلف الجسر. لكل غرفة نوم حمّامها الخاص.',
    },
    access: {
      en: 'Fifth floor, on the right. The key box is beside the meter cupboard.',
      pt: 'Quinto andar, à direita. O cofre das chaves fica ao lado do armário dos contadores.',
      ar: 'الطابق الخامس، على اليمين. صندوق المفاتيح بجانب خزانة العدّادات.',
    },
  },
  'Sun Terrace': {
    houseRules,
    title: {
      en: 'Top floor with a private roof terrace',
      es: 'Ático con terraza privada',
      pt: 'Último andar com terraço privado',
    },
    description: {
      en: 'Four flights up and worth every step. The terrace has sun all day, a barbecue, and red roofs as far as the castle.',
      es: 'Cuatro pisos a pie que merecen la pena. La terraza tiene sol todo el día, barbacoa y tejados rojos hasta el castillo.',
      pt: 'Quatro lanços de escada que valem a pena. O terraço tem sol todo o dia, grelhador e telhados vermelhos até ao castelo.',
    },
    access: {
      en: 'Top floor. The terrace key hangs inside the kitchen door.',
      es: 'Última planta. La llave de la terraza cuelga detrás de la puerta de la cocina.',
      pt: 'Último andar. A chave do terraço está pendurada atrás da porta da cozinha.',
    },
  },
};
