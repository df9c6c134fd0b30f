export default {
  templates: {
    confirmation: {
      subject: '【{apartment_name}】ご予約が確定しました',
      body: 'こんにちは、{guest_first_name}様。このたびは{apartment_name}をご予約いただき、ありがとうございます。ご予約が確定しました。\n\nチェックイン：{checkin_date}（{checkin_time}から）\nチェックアウト：{checkout_date}（{checkout_time}まで）\n\nご不明な点がございましたら、お気軽にご連絡ください。',
    },
    arrival: {
      subject: '【{apartment_name}】ご到着のご案内',
      body: 'こんにちは、{guest_first_name}様。このたびは{apartment_name}へのお越しを心よりお待ちしております。\n\nチェックイン：{checkin_date}（{checkin_time}から）\n住所：{address}\nご滞在のご案内： {stay_link}\n\nご到着は何時ごろのご予定でしょうか。どうぞお気をつけてお越しください。',
    },
    doorCode: {
      subject: '【{apartment_name}】ドアの暗証番号',
      body: 'こんにちは、{guest_first_name}様。ご宿泊先の{apartment_name}のドアの暗証番号は {door_code} です。{checkin_time}からご入室いただけます。\n\nWi-Fi（ネットワーク名 / パスワード）：{wifi}\n\nご入室の際にお困りのことがあれば、すぐにメッセージかお電話でご連絡ください。',
    },
    firstMorning: {
      subject: '【{apartment_name}】お困りのことはありませんか',
      body: 'おはようございます、{guest_first_name}様。昨夜はゆっくりお休みになれましたか。{apartment_name}で足りないものやお困りのことがございましたら、すぐに対応いたしますのでお知らせください。',
    },
    checkOut: {
      subject: '【{apartment_name}】チェックアウトのご案内',
      body: 'こんにちは、{guest_first_name}様。ご滞在をお楽しみいただけていれば幸いです。\n\nチェックアウト：{checkout_date}（{checkout_time}まで）\n\nご出発の際は、窓を閉めて照明を消し、鍵を元の場所にお戻しください。よろしくお願いいたします。',
    },
    thanks: {
      subject: '【{apartment_name}】ご宿泊ありがとうございました',
      body: 'こんにちは、{guest_first_name}様。このたびは{apartment_name}にご宿泊いただき、誠にありがとうございました。よろしければレビューをお寄せいただけますと励みになります。またのお越しをお待ちしております。',
    },
  },
  replies: {
    welcome: 'どういたしまして。いつでもお気軽にご連絡ください。',
    checking: 'ご連絡ありがとうございます。確認のうえ、すぐにお返事いたします。',
    yes: 'はい、もちろんです。まったく問題ございません。',
    no: '申し訳ございませんが、今回はご希望に沿うことができません。',
    sorry: 'ご不便をおかけし、誠に申し訳ございません。お待ちいただきありがとうございます。',
    call: '少しお電話してもよろしいでしょうか。',
    arrivalTime: 'ご到着は何時ごろのご予定でしょうか。',
    checkInTime: 'チェックインは{checkin_time}からです。',
    earlyYes: '早めのチェックインが可能です。何時ごろがよろしいでしょうか。',
    earlyNo: '申し訳ございませんが、お部屋の準備のため、ご入室は{checkin_time}からとなります。',
    bags: 'はい、チェックイン前にお荷物をお預かりできます。何時ごろお持ちになりますか。',
    lateArrival: '遅いご到着でも問題ございません。こちらへ向かわれる際にご一報ください。',
    address: '住所はこちらです：{address}',
    doorCode: 'ドアの暗証番号は {door_code} です。',
    ready: 'お部屋の準備が整いました。いつでもお越しください。',
    wifi: 'Wi-Fi（ネットワーク名 / パスワード）：{wifi}',
    router:
      'ルーターの電源プラグを抜き、30秒後に差し直していただけますか。数分たってもつながらない場合はお知らせください。',
    allWell: '{guest_first_name}様、お部屋で何かお困りのことはございませんか。',
    photo: '状況を確認したいので、写真をお送りいただけますか。',
    onOurWay: 'ただいまスタッフがそちらへ向かっております。',
    mayEnter: '確認のため、お部屋に入ってもよろしいでしょうか。ご都合のよい時間をお知らせください。',
    fixed: '復旧しているかと存じます。また同じことが起きましたらお知らせください。',
    towels: '新しいタオルとシーツをお届けいたします。ご都合のよい時間をお知らせください。',
    quiet: '恐れ入りますが、近隣の方のため、特に夜間はお静かにお過ごしいただけますようお願いいたします。',
    checkOutTime: 'チェックアウトは{checkout_time}までです。',
    lateYes: 'はい、チェックアウトの延長が可能です。何時ごろのご出発をご希望ですか。',
    lateNo:
      '申し訳ございませんが、今回はチェックアウトの延長を承れません。{checkout_time}までにご退室をお願いいたします。',
    leftBehind: 'お部屋にお忘れ物がございました。どのようにお返しすればよろしいでしょうか。',
    safeJourney: '{guest_first_name}様、ご宿泊ありがとうございました。どうぞお気をつけてお帰りください。',
    review: 'ご滞在にご満足いただけましたら、レビューをお寄せいただけますと幸いです。',
  },
};
