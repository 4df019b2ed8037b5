<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your DawaBahi account</title>
    <style>
      body {
        margin: 0;
        background: #f5f8fc;
        color: #22272e;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      header {
        padding: 16px 24px;
        background: #2b3038;
        color: #ffffff;
        font:
          bold 20px Georgia,
          serif;
      }
      main {
        max-width: 28rem;
        margin: 0 auto;
        padding: 8px 24px 48px;
      }
      h1 {
        font:
          bold 26px/1.25 Georgia,
          serif;
      }
      label {
        display: block;
        margin-top: 16px;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        min-height: 48px;
        padding: 0 12px;
        border: 1px solid #5a6472;
        border-radius: 12px;
        font: inherit;
      }
      button {
        margin-top: 24px;
        border: 0;
        background: #b91c1c;
        color: #ffffff;
        font-weight: bold;
      }
      [role='alert'] {
        padding: 12px;
        border-radius: 12px;
        background: #fde9e9;
        color: #b91c1c;
      }
    </style>
  </head>
  <body>
    <header>DawaBahi</header>
    <main>
      {% if is_deleted %}
      <h1>Your account is deleted</h1>
      <p>Your phone number or e-mail and your password are erased. Every phone is signed out.</p>
      {% else %}
      <h1>Delete your account</h1>
      <ul>
        <li>Your phone number or e-mail and your password are erased. This cannot be undone.</li>
        <li>Each store's bills and records are kept, with the name of who made them.</li>
        <li>
          Stores that you own close for your staff too. First sync every phone and export what your
          accountant needs.
        </li>
      </ul>
      {% if error_message %}
      <p role="alert">{{ error_message }}</p>
      {% endif %}
      <form method="post">
        <label>
          Mobile number or e-mail
          <input name="login" value="{{ login }}" autocomplete="username" maxlength="254" required />
        </label>
        <label>
          Password
          <input name="password" type="password" maxlength="128" required />
        </label>
        <button>Delete my account</button>
      </form>
      {% endif %}
    </main>
  </body>
</html>
