export const invites = {
  waiting: 'Te han invitado',
  haveOne: 'Tengo una invitación',
  join: {
    title: 'Acepta tu invitación',
    intro:
      'Escribe la dirección que recibió la invitación y el código del correo, y elige una contraseña.',
    hasAccount: '¿Ya tienes cuenta? Inicia sesión y verás la invitación.',
    submit: 'Aceptar y entrar',
  },
  offers: {
    staff: 'Te han invitado al equipo de {{name}}',
    owner: 'Te han invitado a ser propietario de {{name}}',
    agency: 'Te han invitado a la agencia {{name}}',
  },
  terms: {
    owner: 'La agencia que lo creó también podrá gestionarlo.',
    agency: 'Esta cuenta gestionará los negocios de la agencia, no los suyos propios.',
  },
  accept: 'Aceptar',
  accepted: 'Te has unido a {{name}}',
  decline: {
    action: 'Rechazar',
    title: '¿Rechazar la invitación?',
    message: 'Para unirte a {{name}} más adelante necesitarás otra.',
    done: 'Invitación rechazada',
  },
  states: {
    sent: 'Invitación enviada',
    unsent: 'Correo sin enviar',
    expired: 'Invitación caducada',
  },
  resend: 'Reenviar',
  sent: 'Invitación enviada',
  notSent: 'La invitación se ha guardado, pero el correo no se ha enviado. Puedes reenviarlo.',
};
