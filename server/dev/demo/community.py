"""A feed from the Santa Barbara Channel. Every post and comment is fictional."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from dev.demo.accounts import DemoAccounts
from dev.demo.photos import save_demo_photo
from shoalbook.clock import get_current_time
from shoalbook.community.abuse_reports import report_comment, report_post
from shoalbook.community.models import AbuseReason, Comment, Post, PostLike
from shoalbook.media.models import MediaPurpose
from shoalbook.media.store import MediaStore
from shoalbook.users.models import User


@dataclass(frozen=True)
class DemoPost:
    author: User
    age: timedelta
    body: str
    like_count: int = 0
    photo_name: str | None = None
    comments: tuple[tuple[User, str], ...] = ()


def list_demo_posts(accounts: DemoAccounts) -> list[DemoPost]:
    marisol, tomas, aiko = accounts.fisher, accounts.guide, accounts.admin
    dale, rosa, minh, priya, walt, leilani, gabe, nora, sam, ines = accounts.neighbours[:10]
    return [
        DemoPost(
            marisol,
            timedelta(minutes=12),
            "Two whales off Anacapa this morning, close to the arch. Give them room!",
            like_count=21,
            photo_name="whale",
            comments=(
                (tomas, "Heading that way with twelve guests. Which side?"),
                (marisol, "North side, about half a mile out and moving slowly."),
                (priya, "What a start to the day."),
                (aiko, "Thanks for logging them. Stay 100 yards off, everyone."),
            ),
        ),
        DemoPost(
            tomas,
            timedelta(hours=2),
            "Switched to circle hooks. Every short bass swam off strong today.",
            like_count=11,
            comments=(
                (dale, "Took me a month to stop setting the hook. What size?"),
                (tomas, "2/0 with anchovies. Just wind, don't swing."),
            ),
        ),
        DemoPost(
            aiko,
            timedelta(hours=26),
            "Kelp is coming back at the east end. Our divers counted twice as many plants as "
            "last year, and fewer urchins on every transect.",
            like_count=18,
            photo_name="fish",
            comments=((minh, "You can see it from the boat. The calicos have noticed too."),),
        ),
        DemoPost(
            rosa,
            timedelta(hours=31),
            "Several hundred common dolphins between Platform Gina and the harbor, with pelicans "
            "diving all around them. The bait is thick out there.",
            like_count=16,
            photo_name="dolphin",
            comments=((leilani, "They rode our bow for ten minutes. The kids are still talking."),),
        ),
        DemoPost(
            walt,
            timedelta(days=2, hours=3),
            "Big swell building for the next few days. The Ventura entrance was already breaking "
            "at low tide, so check with harbor patrol before you go.",
            like_count=9,
        ),
        DemoPost(
            leilani,
            timedelta(days=3, hours=1),
            "The harbor seals are hauled out below the Carpinteria bluffs. Watch from the "
            "overlook and keep your voice down; they spook easily.",
            like_count=14,
            photo_name="seal",
        ),
        DemoPost(
            minh,
            timedelta(days=4, hours=5),
            "New to fishing the islands. How do you tell where the reserve starts at Scorpion? "
            "I don't want to drift over the line.",
            like_count=4,
            comments=(
                (marisol, "Turn on zone alerts in your profile. It works without signal."),
                (gabe, "Leave yourself a good margin. The current there is quicker than it looks."),
            ),
        ),
        DemoPost(
            gabe,
            timedelta(days=5, hours=2),
            "Cut this lobster out of a lost trap off Yellowbanks and sent her home. The trap came "
            "back with us.",
            like_count=19,
            photo_name="crustacean",
            comments=((aiko, "Drop it at the boathouse and we'll trace the tag."),),
        ),
        DemoPost(
            nora,
            timedelta(days=7, hours=4),
            "A green turtle in the eelgrass off Goleta Pier! Twenty years of paddling here and "
            "it's my first.",
            like_count=20,
            photo_name="turtle",
            comments=((sam, "Lucky you. Did you get it in your diary?"), (nora, "Before I dried.")),
        ),
        DemoPost(
            sam,
            timedelta(days=9, hours=6),
            "Eleven Mylar balloons in one crossing. If you see one, it's worth the detour.",
            like_count=13,
        ),
        DemoPost(
            ines,
            timedelta(days=12, hours=2),
            "Thank you to everyone who came to Leadbetter Beach. We carried off 140 kg, and a "
            "third of it was rope.",
            like_count=17,
        ),
    ]


def create_post(
    session: Session, accounts: DemoAccounts, media_store: MediaStore, demo_post: DemoPost
) -> Post:
    post = Post(
        user_id=demo_post.author.id,
        body=demo_post.body,
        like_count=demo_post.like_count,
        created_at=get_current_time() - demo_post.age,
    )
    if demo_post.photo_name:
        post.photo_key = save_demo_photo(
            session,
            media_store,
            name=demo_post.photo_name,
            purpose=MediaPurpose.POST,
            user_id=post.user_id,
        )
    session.add(post)
    session.flush()
    # The fisher comes late in this order, so that only the most popular posts show as liked.
    users = [*accounts.neighbours[:17], accounts.fisher, *accounts.neighbours[17:]]
    for user in users[: demo_post.like_count]:
        session.add(PostLike(post_id=post.id, user_id=user.id))
    for number, (author, body) in enumerate(demo_post.comments, start=1):
        created_at = post.created_at + demo_post.age * number / 10
        session.add(Comment(post_id=post.id, user_id=author.id, body=body, created_at=created_at))
    return post


def seed_moderation_queues(
    session: Session, accounts: DemoAccounts, media_store: MediaStore, *, commented_post: Post
) -> None:
    advertiser, critic = accounts.neighbours[16], accounts.neighbours[10]
    advertisement = DemoPost(
        advertiser,
        timedelta(hours=20),
        "OUTBOARDS 70% OFF, today only!!! Send a deposit now to hold yours. No questions asked.",
    )
    hidden_post = create_post(session, accounts, media_store, advertisement)
    for reporter in accounts.neighbours[:3]:
        report_post(session, post_id=hidden_post.id, user_id=reporter.id, reason=AbuseReason.SPAM)
    comment = Comment(
        post_id=commented_post.id,
        user_id=critic.id,
        body="If you have to ask, you have no business owning a boat.",
        created_at=commented_post.created_at + timedelta(days=1),
    )
    session.add(comment)
    session.flush()
    report_comment(
        session,
        comment_id=comment.id,
        user_id=commented_post.user_id,
        reason=AbuseReason.HARASSMENT,
    )


def seed_community(session: Session, accounts: DemoAccounts, media_store: MediaStore) -> None:
    posts = [
        create_post(session, accounts, media_store, demo_post)
        for demo_post in list_demo_posts(accounts)
    ]
    question = next(post for post in posts if post.body.startswith("New to fishing"))
    seed_moderation_queues(session, accounts, media_store, commented_post=question)
