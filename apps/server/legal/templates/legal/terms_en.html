{% extends "legal/base.html" %}
{% block title %}Terms of Use{% endblock %}
{% block content %}
<h1>Terms of Use</h1>
<p class="date">Updated 10 January 2027</p>
<section class="summary">
  <h2>In short</h2>
  <p>Xóm Nhỏ is a team of everyday assistants, operated by {{ operator_name }}. By signing in you agree to these terms. Your records belong to you, and you can leave at any time.</p>
</section>
<section>
  <h2>Your account</h2>
  <p>Xóm Nhỏ is for adults. You sign in with a one-time code sent to your email, so keep your mailbox secure and don’t share the code. You can <a href="delete-account?locale=en">delete your account</a> at any time.</p>
</section>
<section>
  <h2>What the assistants can and can’t do</h2>
  <ul>
    <li>Assistants are automated and can misread a sentence or a photo. Check each confirm card before you save it.</li>
    <li>Calorie and nutrition figures are estimates for reference only. They are not medical advice and don’t replace a doctor or nutritionist.</li>
    <li>Gold prices and exchange rates are for reference only and are not investment advice. Prices, weather and news come from outside sources and may be outdated.</li>
    <li>Card readings are for entertainment and reflection. They don’t predict the future and shouldn’t guide important decisions.</li>
    <li>The app only looks up film and book information. It doesn’t play films or contain book content.</li>
    <li>Reminders depend on your phone’s notification and battery settings.</li>
    <li>Coins in the flower-shop game have no monetary value.</li>
  </ul>
</section>
<section>
  <h2>Free and Premium</h2>
  <ul>
    <li>The free plan includes every assistant, up to 1,000 stored transactions and 1 photo a day.</li>
    <li>Premium removes the transaction limit and allows 15 photos a day. It is a monthly or yearly subscription, billed by the App Store or Google Play at the price shown before you buy.</li>
    <li>It renews automatically unless you cancel in your store account at least 24 hours before the period ends. Refunds follow the store’s policy.</li>
    <li>When Premium ends, your records stay readable. You can add transactions whenever you hold fewer than 1,000.</li>
    <li>Deleting the app or your account doesn’t cancel the subscription.</li>
  </ul>
</section>
<section>
  <h2>Your content and fair use</h2>
  <p>You allow us to store and process what you enter only to provide the app to you. Don’t upload unlawful content, access other people’s accounts or disrupt the service. We may suspend an account that does.</p>
</section>
<section>
  <h2>Availability and changes</h2>
  <p>We work to keep Xóm Nhỏ available and accurate, but can’t promise that it is free of interruptions or errors. Nothing here limits your rights under consumer law. When these terms change, we update this page and its date.</p>
</section>
{% endblock %}
