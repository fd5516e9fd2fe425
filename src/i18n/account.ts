import { PASSWORD_MAX_CHARS, PASSWORD_MIN_CHARS } from "@/types/api";
import { defineMessages } from ".";

export const accountMessages = defineMessages({
  en: {
    account: "Account",
    signIn: "Sign in",
    signUp: "Create account",
    signOut: "Sign out",
    toSignUp: "New here? Create an account",
    toSignIn: "I already have an account",
    benefits:
      "An account lets you report map changes, get daily corrections, and buy traffic and speed cameras.",
    sessionEnded: "Your session has ended. Sign in again.",
    email: "E-mail",
    password: "Password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    badEmail: "Enter an address such as ana@example.com",
    passwordRule: `From ${PASSWORD_MIN_CHARS} to ${PASSWORD_MAX_CHARS} characters`,
    signedIn: "Signed in",
    deleteAccount: "Delete account",
    deleteWarning:
      "This removes your account and your reports for good. Maps and saved places stay on this device.",
    wrongPassword: "Wrong password",
  },
  "pt-BR": {
    account: "Conta",
    signIn: "Entrar",
    signUp: "Criar conta",
    signOut: "Sair",
    toSignUp: "Primeira vez? Crie uma conta",
    toSignIn: "Já tenho uma conta",
    benefits:
      "Com uma conta você informa mudanças no mapa, recebe correções diárias e assina trânsito e radares.",
    sessionEnded: "Sua sessão terminou. Entre de novo.",
    email: "E-mail",
    password: "Senha",
    showPassword: "Mostrar senha",
    hidePassword: "Ocultar senha",
    badEmail: "Digite um endereço como ana@example.com",
    passwordRule: `De ${PASSWORD_MIN_CHARS} a ${PASSWORD_MAX_CHARS} caracteres`,
    signedIn: "Sessão ativa",
    deleteAccount: "Excluir conta",
    deleteWarning:
      "Isso apaga de vez a sua conta e os seus relatos. Os mapas e os locais salvos ficam neste aparelho.",
    wrongPassword: "Senha incorreta",
  },
});

export const failureMessages = defineMessages({
  en: {
    noAnswer: "The server did not answer",
    signInRequired: "Sign in to go on",
    wrongCredentials: "Wrong e-mail or password",
    emailTaken: "This e-mail already has an account",
    tooManyRequests: "Too many tries. Wait a few minutes.",
    receiptRefused: "This server does not take test purchases",
    receiptInUse: "The purchases on this device belong to another account",
  },
  "pt-BR": {
    noAnswer: "O servidor não respondeu",
    signInRequired: "Entre para continuar",
    wrongCredentials: "E-mail ou senha incorretos",
    emailTaken: "Este e-mail já tem uma conta",
    tooManyRequests: "Tentativas demais. Aguarde alguns minutos.",
    receiptRefused: "Este servidor não aceita compras de teste",
    receiptInUse: "As compras deste aparelho pertencem a outra conta",
  },
});

export const dailyChangesMessages = defineMessages({
  en: {
    apply: "Apply daily changes",
    title: "Daily changes",
    needsAccount: "Free with an account",
    checking: "Checking…",
    never: "Not checked yet",
    checkedOn: (day: string) => `Last checked on ${day}`,
    upToDate: "Up to date. The next check is tomorrow.",
    applied: (count: number) => `${count} applied`,
  },
  "pt-BR": {
    apply: "Aplicar correções diárias",
    title: "Correções diárias",
    needsAccount: "Grátis com uma conta",
    checking: "Verificando…",
    never: "Ainda não verificadas",
    checkedOn: (day: string) => `Última verificação em ${day}`,
    upToDate: "Em dia. A próxima verificação é amanhã.",
    applied: (count: number) => `${count} ${count === 1 ? "aplicada" : "aplicadas"}`,
  },
});
