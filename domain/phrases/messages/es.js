export default {
  templates: {
    confirmation: {
      subject: 'Tu reserva en {apartment_name} está confirmada',
      body: 'Hola, {guest_first_name}: gracias por reservar en {apartment_name}. Tu estancia está confirmada.\n\nEntrada: {checkin_date}, a partir de las {checkin_time}\nSalida: {checkout_date}, antes de las {checkout_time}\n\nSi tienes cualquier duda antes del viaje, escríbenos.',
    },
    arrival: {
      subject: 'Tu llegada a {apartment_name}',
      body: 'Hola, {guest_first_name}: te esperamos con muchas ganas en {apartment_name}.\n\nEntrada: {checkin_date}, a partir de las {checkin_time}\nDirección: {address}\nTodo sobre tu estancia: {stay_link}\n\n¿A qué hora llegarás, más o menos? ¡Buen viaje!',
    },
    doorCode: {
      subject: 'Tu código de acceso a {apartment_name}',
      body: 'Hola, {guest_first_name}: el código de la puerta de {apartment_name} es {door_code}. Puedes entrar a partir de las {checkin_time}.\n\nWifi (red / contraseña): {wifi}\n\nSi tienes algún problema para entrar, escríbenos o llámanos enseguida.',
    },
    firstMorning: {
      subject: '¿Todo bien en {apartment_name}?',
      body: '¡Buenos días, {guest_first_name}! Esperamos que hayas descansado. ¿Está todo a tu gusto en {apartment_name}? Si echas algo en falta, dínoslo y nos ocupamos.',
    },
    checkOut: {
      subject: 'Tu salida de {apartment_name}',
      body: 'Hola, {guest_first_name}: esperamos que estés disfrutando de tu estancia.\n\nSalida: {checkout_date}, antes de las {checkout_time}\n\nAntes de irte, por favor, cierra las ventanas, apaga las luces y deja las llaves donde las encontraste. ¡Gracias!',
    },
    thanks: {
      subject: 'Gracias por alojarte en {apartment_name}',
      body: 'Gracias por alojarte en {apartment_name}, {guest_first_name}. Ha sido un placer recibirte. Si tienes un minuto, una reseña nos ayudaría mucho. ¡Vuelve cuando quieras!',
    },
  },
  replies: {
    welcome: '¡De nada! Escríbenos cuando quieras.',
    checking: 'Gracias por tu mensaje. Lo miramos y te respondemos enseguida.',
    yes: 'Sí, claro. No hay ningún problema.',
    no: 'Lo sentimos, esta vez no va a ser posible.',
    sorry: 'Sentimos mucho las molestias. Gracias por tu paciencia.',
    call: '¿Podemos llamarte un momento?',
    arrivalTime: '¿A qué hora tienes previsto llegar, más o menos?',
    checkInTime: 'La entrada es a partir de las {checkin_time}.',
    earlyYes: 'Buenas noticias: puedes entrar antes. ¿A qué hora te vendría bien?',
    earlyNo:
      'Lo sentimos, necesitamos ese tiempo para preparar el apartamento. Estará listo a partir de las {checkin_time}.',
    bags: 'Claro, puedes dejar el equipaje antes de la entrada. ¿A qué hora lo traerías?',
    lateArrival: 'No pasa nada si llegas tarde. Avísanos cuando estés de camino.',
    address: 'Esta es la dirección: {address}',
    doorCode: 'El código de la puerta es {door_code}.',
    ready: 'El apartamento ya está listo. ¡Ven cuando quieras!',
    wifi: 'Wifi (red / contraseña): {wifi}',
    router:
      '¿Puedes desenchufar el router 30 segundos y volver a enchufarlo? Si el wifi no vuelve en unos minutos, avísanos.',
    allWell: 'Hola, {guest_first_name}: ¿va todo bien en el apartamento?',
    photo: '¿Puedes enviarnos una foto para ver qué ocurre?',
    onOurWay: 'Ya va alguien de camino para ayudarte.',
    mayEnter: '¿Podemos entrar en el apartamento para echar un vistazo? ¿A qué hora te viene bien?',
    fixed: 'Ya debería funcionar. Avísanos si vuelve a pasar.',
    towels: 'Con mucho gusto te llevamos toallas y sábanas limpias. ¿Cuándo te viene bien?',
    quiet: '¿Podrías evitar hacer ruido, sobre todo por la noche? Los vecinos te lo agradecerán.',
    checkOutTime: 'La salida es antes de las {checkout_time}.',
    lateYes: 'Sí, puedes salir más tarde. ¿A qué hora te gustaría irte?',
    lateNo:
      'Lo sentimos, esta vez no podemos retrasar la salida. Necesitamos el apartamento libre a las {checkout_time}.',
    leftBehind: 'Hemos encontrado algo que olvidaste en el apartamento. ¿Cómo te lo hacemos llegar?',
    safeJourney: 'Gracias por alojarte con nosotros, {guest_first_name}. ¡Buen viaje!',
    review: 'Si has disfrutado de tu estancia, te agradeceríamos mucho una reseña.',
  },
};
