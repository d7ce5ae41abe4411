export const agency = {
  "tabs": {
    "Shops": "Negocios",
    "SubAgencies": "Subagencias",
    "Users": "Usuarios",
    "Skin": "Diseño"
  },
  "account": "Cuenta",
  "console": "Panel de agencia",
  "proxy": {
    "start": "Acceder",
    "actingAs": "En nombre de",
    "end": "Terminar acceso",
    "ended": "El acceso delegado ha terminado",
    "notSaved": "Sin guardar",
    "unsynced": {
      "title": "¿Perder los borradores sin guardar?",
      "message": "Algunos cambios no han llegado al servidor. Al terminar el acceso, no queda nada de este negocio en el teléfono.",
      "confirm": "Descartar y terminar"
    }
  },
  "contact": {
    "awaiting": "Pendiente de confirmar: {{email}}",
    "inviteHint": "Enviaremos una invitación a esta dirección.",
    "changeHint": "Inicia sesión con {{email}}. Solo cambiará cuando lo confirme en la aplicación.",
    "invite": "Enviar invitación",
    "addAndInvite": "Añadir e invitar",
    "ask": "Pedir confirmación",
    "confirmationAsked": "Le hemos pedido que confirme el cambio",
    "unchanged": "La dirección se queda como está"
  },
  "shops": {
    "add": "Añadir un negocio",
    "edit": "Editar negocio",
    "emptyTitle": "Aún no hay negocios",
    "emptyMessage": "Añade el negocio de un cliente e invita a su titular.",
    "linkStates": {
      "linked": "Vinculado",
      "unlinked": "Sin vincular",
      "broken": "Vínculo roto",
      "stalled": "Importación detenida"
    },
    "unanswered": "{{number}} sin responder",
    "owner": "Titular",
    "staff": "Equipo",
    "editOwner": "Editar titular",
    "ownerEmail": "Correo del titular",
    "noOwner": "Aún sin titular",
    "removeOwned": "Tu agencia perderá el acceso. Su titular conserva el negocio y todos sus datos.",
    "removeOwnerless": "Como aún no tiene titular, el negocio y sus datos en Shopbell se eliminarán para siempre. Lo que está en Google se conserva."
  },
  "subAgencies": {
    "add": "Añadir una subagencia",
    "edit": "Editar subagencia",
    "emptyTitle": "Aún no hay subagencias",
    "emptyMessage": "Una subagencia gestiona sus propios negocios, que tú también puedes ver.",
    "name": "Nombre",
    "firstUser": "Correo del primer usuario",
    "invite": "Invitar al primer usuario",
    "readdress": "Cambiar dirección",
    "shopCount_one": "{{count}} negocio",
    "shopCount_other": "{{count}} negocios",
    "userCount_one": "{{count}} usuario",
    "userCount_other": "{{count}} usuarios",
    "removeMessage": "Sus negocios pasan a tu agencia. Sus usuarios pierden el acceso al instante, y se eliminan su diseño y sus propias subagencias."
  },
  "users": {
    "add": "Invitar a un usuario",
    "edit": "Editar usuario",
    "you": "Tú",
    "removeInvited": "Su invitación dejará de ser válida.",
    "removeJoined": "Perderá al instante el acceso a esta agencia y a sus negocios."
  },
  "removal": {
    "action": "Quitar",
    "title": "¿Quitar «{{name}}»?",
    "done": "Se ha quitado"
  },
  "addressChange": {
    "title": "¿Cambiar tu dirección de correo?",
    "message": "{{agencyName}} pide cambiar tu dirección de acceso a {{email}}. Acepta solo si ese buzón es tuyo.",
    "confirm": "Cambiar mi dirección",
    "enterCode": "Introducir el código",
    "decline": "Mantener la mía",
    "codeHint": "Lo hemos enviado a {{email}}.",
    "changed": "Tu dirección se ha cambiado"
  }
};
