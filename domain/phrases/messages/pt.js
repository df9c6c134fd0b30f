export default {
  templates: {
    confirmation: {
      subject: '{apartment_name}: a sua reserva está confirmada',
      body: 'Olá, {guest_first_name}! Agradecemos a sua reserva no apartamento {apartment_name}. A sua estadia está confirmada.\n\nCheck-in: {checkin_date}, a partir das {checkin_time}\nCheck-out: {checkout_date}, até às {checkout_time}\n\nSe tiver alguma dúvida antes da viagem, é só escrever.',
    },
    arrival: {
      subject: '{apartment_name}: a sua chegada',
      body: 'Olá, {guest_first_name}! Estamos à sua espera no apartamento {apartment_name}.\n\nCheck-in: {checkin_date}, a partir das {checkin_time}\nEndereço: {address}\nTudo sobre a sua estadia: {stay_link}\n\nA que horas prevê chegar? Boa viagem!',
    },
    doorCode: {
      subject: '{apartment_name}: o código da porta',
      body: 'Olá, {guest_first_name}! O código da porta do apartamento {apartment_name} é {door_code}. Pode entrar a partir das {checkin_time}.\n\nWifi (rede / senha): {wifi}\n\nSe tiver alguma dificuldade em entrar, escreva ou ligue de imediato.',
    },
    firstMorning: {
      subject: '{apartment_name}: está tudo bem?',
      body: 'Bom dia, {guest_first_name}! Esperamos que tenha dormido bem. Está tudo em ordem no apartamento {apartment_name}? Se faltar alguma coisa, é só dizer e nós resolvemos.',
    },
    checkOut: {
      subject: '{apartment_name}: a sua saída',
      body: 'Olá, {guest_first_name}! Esperamos que a estadia esteja a correr bem.\n\nCheck-out: {checkout_date}, até às {checkout_time}\n\nAntes de sair, por favor feche as janelas, apague as luzes e deixe as chaves onde as encontrou. Agradecemos!',
    },
    thanks: {
      subject: '{apartment_name}: agradecemos a sua estadia',
      body: 'Olá, {guest_first_name}! Agradecemos a sua estadia no apartamento {apartment_name}. Foi um prazer. Se tiver um minuto, a sua avaliação é muito importante para nós. Volte sempre!',
    },
  },
  replies: {
    welcome: 'De nada! Escreva sempre que precisar.',
    checking: 'Agradecemos a sua mensagem. Vamos verificar e respondemos em breve.',
    yes: 'Sim, claro. Não há problema nenhum.',
    no: 'Lamentamos, mas desta vez não será possível.',
    sorry: 'Pedimos desculpa pelo transtorno. Agradecemos a sua paciência.',
    call: 'Podemos fazer-lhe uma chamada rápida?',
    arrivalTime: 'A que horas prevê chegar, mais ou menos?',
    checkInTime: 'O check-in é a partir das {checkin_time}.',
    earlyYes: 'Boas notícias: pode fazer o check-in mais cedo. A que horas prefere?',
    earlyNo:
      'Lamentamos, mas precisamos desse tempo para preparar o apartamento. Estará pronto a partir das {checkin_time}.',
    bags: 'Claro, pode deixar as malas antes do check-in. A que horas quer trazê-las?',
    lateArrival: 'Não há problema em chegar tarde. Basta avisar quando estiver a caminho.',
    address: 'Aqui está o endereço: {address}',
    doorCode: 'O código da porta é {door_code}.',
    ready: 'O apartamento já está pronto. Venha quando quiser!',
    wifi: 'Wifi (rede / senha): {wifi}',
    router:
      'Pode desligar o router da tomada durante 30 segundos e voltar a ligá-lo? Se o wifi não voltar em poucos minutos, avise-nos.',
    allWell: 'Olá, {guest_first_name}! Está tudo bem no apartamento?',
    photo: 'Pode enviar uma foto, para vermos qual é o problema?',
    onOurWay: 'Já vai alguém a caminho para ajudar.',
    mayEnter: 'Podemos entrar no apartamento para verificar? A que horas prefere?',
    fixed: 'Já deve funcionar. Avise-nos se voltar a acontecer.',
    towels: 'Levamos toalhas e lençóis limpos com todo o gosto. Quando prefere?',
    quiet: 'Pode evitar fazer barulho, sobretudo à noite? Os vizinhos agradecem.',
    checkOutTime: 'O check-out é até às {checkout_time}.',
    lateYes: 'Sim, pode fazer o check-out mais tarde. A que horas gostaria de sair?',
    lateNo:
      'Lamentamos, mas desta vez não é possível sair mais tarde. Precisamos do apartamento livre até às {checkout_time}.',
    leftBehind: 'Encontrámos algo que deixou no apartamento. Como podemos devolvê-lo?',
    safeJourney: 'Agradecemos a sua estadia, {guest_first_name}. Boa viagem!',
    review: 'Se gostou da estadia, ficaríamos muito gratos por uma avaliação.',
  },
};
