export const auth = {
  tagline: 'Responde a cada reseña en el idioma de tu cliente y descubre lo que ganas con ello.',
  password: 'Contraseña',
  passwordRule: 'Al menos {{min}} caracteres.',
  logIn: 'Iniciar sesión',
  forgot: '¿Has olvidado la contraseña?',
  createAccount: 'Crear una cuenta',
  signUp: 'Registrarme',
  signUpIntro:
    'Te enviaremos un código para confirmar tu correo. Después podrás configurar tu negocio.',
  code: {
    label: 'Código de {{digits}} dígitos',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código',
  },
  confirm: {
    title: 'Revisa tu correo',
    intro: 'Hemos enviado un mensaje a {{email}}. Introduce el código que contiene.',
    submit: 'Confirmar',
  },
  reset: {
    title: 'Restablecer contraseña',
    intro: 'Escribe el correo de tu cuenta y te enviaremos un código.',
    sendCode: 'Enviar el código',
    codeSent: 'Si {{email}} tiene una cuenta, recibirá un código.',
    newPassword: 'Nueva contraseña',
    submit: 'Guardar y entrar',
  },
  logOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en este teléfono?',
    message: 'Tus negocios y borradores se conservan en tu cuenta.',
    unsynced_one: 'Hay {{count}} borrador guardado solo en este teléfono, y se perderá.',
    unsynced_other: 'Hay {{count}} borradores guardados solo en este teléfono, y se perderán.',
  },
};
