/** The lines of the message that tells a guest what has changed. The translations are model-written. */
export const UPDATE_WORDS = {
  en: {
    opening: 'Hello {guest_first_name}, some details of your stay have changed. Here are the new ones.',
    checkIn: 'Check-in: {checkin_date}',
    checkOut: 'Check-out: {checkout_date}',
    apartment: 'Apartment: {apartment_name}',
    doorCode: 'Door code: {door_code}',
  },
  es: {
    opening: 'Hola, {guest_first_name}. Han cambiado algunos datos de tu estancia. Estos son los nuevos.',
    checkIn: 'Llegada: {checkin_date}',
    checkOut: 'Salida: {checkout_date}',
    apartment: 'Apartamento: {apartment_name}',
    doorCode: 'Código de la puerta: {door_code}',
  },
  fr: {
    opening:
      'Bonjour {guest_first_name}, certaines informations de votre séjour ont changé. Voici les nouvelles.',
    checkIn: 'Arrivée : {checkin_date}',
    checkOut: 'Départ : {checkout_date}',
    apartment: 'Appartement : {apartment_name}',
    doorCode: 'Code de la porte : {door_code}',
  },
  de: {
    opening:
      'Hallo {guest_first_name}, bei Ihrem Aufenthalt hat sich etwas geändert. Hier die neuen Angaben.',
    checkIn: 'Anreise: {checkin_date}',
    checkOut: 'Abreise: {checkout_date}',
    apartment: 'Wohnung: {apartment_name}',
    doorCode: 'Türcode: {door_code}',
  },
  it: {
    opening: 'Ciao {guest_first_name}, alcuni dettagli del tuo soggiorno sono cambiati. Ecco quelli nuovi.',
    checkIn: 'Arrivo: {checkin_date}',
    checkOut: 'Partenza: {checkout_date}',
    apartment: 'Appartamento: {apartment_name}',
    doorCode: 'Codice della porta: {door_code}',
  },
  pt: {
    opening: 'Olá, {guest_first_name}. Alguns dados da sua estadia mudaram. Seguem os novos.',
    checkIn: 'Chegada: {checkin_date}',
    checkOut: 'Saída: {checkout_date}',
    apartment: 'Apartamento: {apartment_name}',
    doorCode: 'Código da porta: {door_code}',
  },
  nl: {
    opening: 'Hallo {guest_first_name}, er is iets gewijzigd aan je verblijf. Dit zijn de nieuwe gegevens.',
    checkIn: 'Aankomst: {checkin_date}',
    checkOut: 'Vertrek: {checkout_date}',
    apartment: 'Appartement: {apartment_name}',
    doorCode: 'Deurcode: {door_code}',
  },
  pl: {
    opening: 'Dzień dobry, zmieniły się szczegóły Państwa pobytu. Oto aktualne informacje.',
    checkIn: 'Przyjazd: {checkin_date}',
    checkOut: 'Wyjazd: {checkout_date}',
    apartment: 'Apartament: {apartment_name}',
    doorCode: 'Kod do drzwi: {door_code}',
  },
  ru: {
    opening: 'Здравствуйте, {guest_first_name}! В вашем бронировании есть изменения. Вот новые данные.',
    checkIn: 'Заезд: {checkin_date}',
    checkOut: 'Выезд: {checkout_date}',
    apartment: 'Апартаменты: {apartment_name}',
    doorCode: 'Код от двери: {door_code}',
  },
  zh: {
    opening: '{guest_first_name}，您好！您的入住信息有变动，请以下面的信息为准。',
    checkIn: '入住日期：{checkin_date}',
    checkOut: '退房日期：{checkout_date}',
    apartment: '公寓：{apartment_name}',
    doorCode: '门锁密码：{door_code}',
  },
  ja: {
    opening: '{guest_name}様、ご滞在の内容に変更がございます。最新の情報は以下のとおりです。',
    checkIn: 'チェックイン：{checkin_date}',
    checkOut: 'チェックアウト：{checkout_date}',
    apartment: 'お部屋：{apartment_name}',
    doorCode: 'ドアの暗証番号：{door_code}',
  },
  ar: {
    opening: 'مرحبًا {guest_first_name}، تغيّرت بعض تفاصيل إقامتكم. إليكم التفاصيل الجديدة.',
    checkIn: 'الوصول: {checkin_date}',
    checkOut: 'المغادرة: {checkout_date}',
    apartment: 'الشقة: {apartment_name}',
    doorCode: 'رمز الباب: {door_code}',
  },
};
