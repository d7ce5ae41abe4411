import {
  Catch,
  Controller,
  HttpStatus,
  Param,
  Res,
  UseFilters,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { AnswersInput, surveyPages } from '@shopbell/shared/api/surveys';
import { Access } from '../../common/http/access';
import { reportFailure } from '../../common/http/error.filter';
import { Input, Serves } from '../../common/http/route';
import { fingerprint } from '../../common/security/tokens';
import { GuestSurveysService } from './guest-surveys.service';
import { failurePage, pathOf, questionsPage, thanksPage } from './pages';

const Reply = () => Res({ passthrough: true });

@Catch()
class FailurePageFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, body } = reportFailure(error, reply.request);
    void reply.status(status).send(failurePage(reply, body));
  }
}

@Controller()
@UseFilters(FailurePageFilter)
export class PagesController {
  constructor(private readonly guests: GuestSurveysService) {}

  @Serves(surveyPages.questions, Access.anyone)
  async questions(@Param('qrToken') qrToken: string, @Reply() reply: FastifyReply) {
    return questionsPage(reply, await this.open(qrToken));
  }

  @Serves(surveyPages.submit, Access.anyone, { rate: 'survey' })
  async submit(
    @Param('qrToken') qrToken: string,
    @Input() { answers }: AnswersInput,
    @Reply() reply: FastifyReply,
  ) {
    const survey = await this.open(qrToken);
    try {
      await this.guests.record(survey, answers, fingerprint(JSON.stringify(answers)));
    } catch (error) {
      const { status, body } = reportFailure(error, reply.request);
      return questionsPage(reply.status(status), survey, { given: answers, refusal: body });
    }
    void reply.status(HttpStatus.SEE_OTHER).header('location', `${pathOf(survey)}/thanks`);
    return '';
  }

  @Serves(surveyPages.thanks, Access.anyone)
  async thanks(@Param('qrToken') qrToken: string, @Reply() reply: FastifyReply) {
    const survey = await this.open(qrToken);
    return thanksPage(reply, survey, await this.guests.reviewUrl(survey));
  }

  private async open(qrToken: string) {
    return this.guests.describe(await this.guests.find(qrToken));
  }
}
